// Package jobstest gives a test the Redis at TEST_REDIS_URL, or else its own miniredis.
package jobstest

import (
	"context"
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// OpenRedis returns the URL of an empty database. Packages run in parallel, so each must pass its
// own databaseNumber.
func OpenRedis(t *testing.T, databaseNumber int) string {
	t.Helper()
	serverURL := os.Getenv("TEST_REDIS_URL")
	if serverURL == "" {
		serverURL = "redis://" + miniredis.RunT(t).Addr()
	}
	redisURL := fmt.Sprintf("%s/%d", strings.TrimRight(serverURL, "/"), databaseNumber)
	FlushRedis(t, redisURL)
	return redisURL
}

// FlushRedis deletes every key of the database at redisURL.
func FlushRedis(t *testing.T, redisURL string) {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	require.NoError(t, client.FlushDB(t.Context()).Err())
}

// StartWorker calls run in the background. The returned function, which also runs when the test
// ends, cancels it and waits for it.
func StartWorker(t *testing.T, run func(ctx context.Context) error) (stop func()) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(t, run(ctx))
	}()
	stop = func() {
		cancel()
		<-stopped
	}
	t.Cleanup(stop)
	return stop
}
