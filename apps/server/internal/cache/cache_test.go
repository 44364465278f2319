package cache_test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/cache"
)

// newCountingCache returns a cache whose values count its loads. The loads in failingLoads fail.
func newCountingCache(failingLoads ...int64) *cache.Cache[string, int64] {
	var loadCount atomic.Int64
	return cache.New(4, time.Minute, time.Now, func(ctx context.Context, _ string) (int64, error) {
		count := loadCount.Add(1)
		time.Sleep(time.Millisecond)
		if slices.Contains(failingLoads, count) {
			return 0, errors.New("load failed")
		}
		return count, ctx.Err()
	})
}

func getValue(t *testing.T, values *cache.Cache[string, int64]) int64 {
	t.Helper()
	value, err := values.Get(t.Context(), "key")
	assert.NoError(t, err)
	return value
}

func TestGet_ConcurrentCalls_ShareOneLoad(t *testing.T) {
	values := newCountingCache()

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { assert.EqualValues(t, 1, getValue(t, values)) })
	}
	group.Wait()
}

func TestGet_AfterLifetime_LoadsAgain(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		values := newCountingCache()
		getValue(t, values)

		time.Sleep(time.Minute)

		assert.EqualValues(t, 2, getValue(t, values))
	})
}

func TestGet_AfterFailedLoad_LoadsAgain(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		values := newCountingCache(1)
		_, err := values.Get(t.Context(), "key")
		require.Error(t, err)

		assert.EqualValues(t, 2, getValue(t, values))
	})
}

func TestGet_CancelledCaller_DoesNotFailTheLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		_, err := newCountingCache().Get(ctx, "key")

		assert.NoError(t, err)
	})
}

func TestInvalidate_DuringLoad_DiscardsItsValue(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		values := newCountingCache()
		go getValue(t, values)
		synctest.Wait()

		values.Invalidate("key")

		assert.EqualValues(t, 2, getValue(t, values))
	})
}
