// Package cache shares one database read among the requests of a short interval.
package cache

import (
	"context"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
)

const loadTimeout = 8 * time.Second

type item[Value any] struct {
	getValue  func() (Value, error)
	expiresAt time.Time
}

// Cache loads each key at most once per lifetime. Errors are shared by waiting callers, but not kept.
type Cache[Key comparable, Value any] struct {
	lifetime time.Duration
	now      func() time.Time
	load     func(ctx context.Context, key Key) (Value, error)

	mutex sync.Mutex
	items *simplelru.LRU[Key, *item[Value]]
}

// New returns a Cache of at most capacity keys. It panics unless capacity is positive.
func New[Key comparable, Value any](capacity int, lifetime time.Duration, now func() time.Time, load func(context.Context, Key) (Value, error)) *Cache[Key, Value] {
	items, err := simplelru.NewLRU[Key, *item[Value]](capacity, nil)
	if err != nil {
		panic(err)
	}
	return &Cache[Key, Value]{lifetime: lifetime, now: now, load: load, items: items}
}

// Get returns the value of key, which callers share and must not modify.
func (c *Cache[Key, Value]) Get(ctx context.Context, key Key) (Value, error) {
	value, err := c.getItem(ctx, key).getValue()
	if err != nil {
		c.Invalidate(key)
	}
	return value, err
}

// Invalidate makes the next Get start a new load, even if one is in progress.
func (c *Cache[Key, Value]) Invalidate(key Key) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.items.Remove(key)
}

func (c *Cache[Key, Value]) getItem(ctx context.Context, key Key) *item[Value] {
	now := c.now()
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if cached, isCached := c.items.Get(key); isCached && now.Before(cached.expiresAt) {
		return cached
	}
	created := &item[Value]{
		expiresAt: now.Add(c.lifetime),
		getValue: sync.OnceValues(func() (Value, error) {
			// Other requests wait for this load, so it outlives the one that started it.
			loadContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
			defer cancel()
			return c.load(loadContext, key)
		}),
	}
	c.items.Add(key, created)
	return created
}
