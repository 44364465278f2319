package contest

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sankalp.org/server/internal/model"
)

// newCountingFeed returns a feed whose snapshots have the number of loads as their EntryCount.
func newCountingFeed(loadCount *atomic.Int64) *standingsFeed {
	return newStandingsFeed(func(context.Context, uuid.UUID) (*StandingsSnapshot, error) {
		return &StandingsSnapshot{Standings: model.Standings{EntryCount: int(loadCount.Add(1))}}, nil
	}, slog.New(slog.DiscardHandler))
}

func TestStandingsFeed_StalledSubscriber_DelaysNobodyAndSkipsToTheNewest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		feed := newCountingFeed(&atomic.Int64{})
		stalled, reading := feed.subscribe(&StandingsSnapshot{}), feed.subscribe(&StandingsSnapshot{})

		for expected := range 4 {
			assert.Equal(t, expected, (<-reading.Snapshots).EntryCount)
		}
		synctest.Wait()

		assert.Equal(t, 3, (<-stalled.Snapshots).EntryCount)
		stalled.Cancel()
		reading.Cancel()
		time.Sleep(2 * RefreshInterval)
	})
}

func TestStandingsFeed_LastSubscriberLeaves_StopsPolling(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var loadCount atomic.Int64
		subscription := newCountingFeed(&loadCount).subscribe(&StandingsSnapshot{})

		subscription.Cancel()
		time.Sleep(10 * RefreshInterval)

		assert.Zero(t, loadCount.Load())
	})
}
