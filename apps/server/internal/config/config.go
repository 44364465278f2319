// Package config reads the production configuration from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"

	"sankalp.org/server/internal/app"
	"sankalp.org/server/internal/apple"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/validation"
)

const minSecretLength = 32

// Database locates PostgreSQL.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int32  `env:"DATABASE_POOL_SIZE" envDefault:"20" validate:"min=1"`
}

// Config is everything that `sankalp serve` needs.
type Config struct {
	HTTPAddress    string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddress string     `env:"METRICS_ADDR" envDefault:"127.0.0.1:9090"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	Database       Database
	Settings       app.Settings
	Apple          apple.Config
	Mail           mail.Config
}

// Load reports every missing or invalid variable of environment at once.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	problems := []error{err}
	for _, violation := range validation.ListViolations(config) {
		problems = append(problems, errors.New(violation))
	}
	for _, name := range []string{"TOKEN_SECRET", "ENCRYPTION_SECRET", "MEDIA_SECRET"} {
		if length := len(environment[name]); length > 0 && length < minSecretLength {
			problems = append(problems, fmt.Errorf("%s has %d characters, expected at least %d", name, length, minSecretLength))
		}
	}
	for _, proxyRange := range config.Settings.Limits.TrustedProxyRanges {
		if _, err := netip.ParsePrefix(proxyRange); err != nil {
			problems = append(problems, fmt.Errorf("TRUSTED_PROXY_RANGES is invalid: %w", err))
		}
	}
	return config, errors.Join(problems...)
}
