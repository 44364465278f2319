package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/config"
)

var requiredNames = []string{
	"DATABASE_URL", "REDIS_URL", "TOKEN_SECRET", "ENCRYPTION_SECRET", "MEDIA_SECRET", "MEDIA_DIRECTORY", "CONTACT_EMAIL",
	"APPLE_BUNDLE_ID", "APPLE_SERVICES_ID", "APPLE_REDIRECT_URI", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY",
	"SMTP_HOST", "MAIL_FROM",
}

func buildEnvironment(value string) map[string]string {
	environment := map[string]string{}
	for _, name := range requiredNames {
		environment[name] = value
	}
	return environment
}

func TestLoad_WithOnlyRequiredVariables_UsesSafeDefaults(t *testing.T) {
	actual, err := config.Load(buildEnvironment(strings.Repeat("x", 32)))

	require.NoError(t, err)
	assert.True(t, actual.Mail.RequiresTLS)
	assert.Equal(t, "127.0.0.1:9090", actual.MetricsAddress)
	assert.Empty(t, actual.Settings.Limits.TrustedProxyRanges)
}

func TestLoad_WithEmptyVariables_NamesAllOfThem(t *testing.T) {
	_, err := config.Load(buildEnvironment(""))

	for _, name := range requiredNames {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_WithInvalidValue_NamesVariable(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET":               "short",
		"ENCRYPTION_SECRET":          "short",
		"MEDIA_SECRET":               "short",
		"TRUSTED_PROXY_RANGES":       "10.0.0.1",
		"DATABASE_POOL_SIZE":         "0",
		"MAX_CONCURRENT_REQUESTS":    "-1",
		"MAX_SOCKETS":                "many",
		"MONTHLY_CONTEST_START_TIME": "25h",
	} {
		t.Run(name, func(t *testing.T) {
			environment := buildEnvironment(strings.Repeat("x", 32))
			environment[name] = value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, name)
		})
	}
}
