package contest

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
)

// Subscription delivers the standings of one contest every RefreshInterval, changed or not.
type Subscription struct {
	// Snapshots holds only the newest snapshot, so a slow reader skips some and delays nobody.
	Snapshots <-chan *StandingsSnapshot
	// Cancel ends the deliveries.
	Cancel func()
}

type subscriberSet map[chan *StandingsSnapshot]struct{}

// standingsFeed polls each watched contest once for all its subscribers on this replica.
type standingsFeed struct {
	loadStandings func(ctx context.Context, contestID uuid.UUID) (*StandingsSnapshot, error)
	logger        *slog.Logger

	mutex                  sync.Mutex
	subscribersByContestID map[uuid.UUID]subscriberSet
}

func newStandingsFeed(loadStandings func(context.Context, uuid.UUID) (*StandingsSnapshot, error), logger *slog.Logger) *standingsFeed {
	return &standingsFeed{loadStandings: loadStandings, logger: logger, subscribersByContestID: map[uuid.UUID]subscriberSet{}}
}

func (f *standingsFeed) subscribe(initial *StandingsSnapshot) *Subscription {
	snapshots := make(chan *StandingsSnapshot, 1)
	snapshots <- initial

	f.mutex.Lock()
	defer f.mutex.Unlock()
	subscribers, isPolled := f.subscribersByContestID[initial.ContestID]
	if !isPolled {
		subscribers = subscriberSet{}
		f.subscribersByContestID[initial.ContestID] = subscribers
		go f.poll(initial.ContestID)
	}
	subscribers[snapshots] = struct{}{}
	return &Subscription{Snapshots: snapshots, Cancel: func() {
		f.mutex.Lock()
		defer f.mutex.Unlock()
		delete(subscribers, snapshots)
	}}
}

// poll runs until the contest has no subscriber.
func (f *standingsFeed) poll(contestID uuid.UUID) {
	for range time.Tick(RefreshInterval) {
		if f.removeIfUnwatched(contestID) {
			return
		}
		snapshot, err := f.loadStandings(context.Background(), contestID)
		if err != nil {
			f.logger.Warn("load standings", "contestId", contestID, "error", err)
			continue
		}
		f.broadcast(snapshot)
	}
}

func (f *standingsFeed) removeIfUnwatched(contestID uuid.UUID) bool {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if len(f.subscribersByContestID[contestID]) > 0 {
		return false
	}
	delete(f.subscribersByContestID, contestID)
	return true
}

func (f *standingsFeed) broadcast(snapshot *StandingsSnapshot) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for snapshots := range f.subscribersByContestID[snapshot.ContestID] {
		// Dropping an unread snapshot leaves room, since nothing else sends on the channel.
		select {
		case <-snapshots:
		default:
		}
		snapshots <- snapshot
	}
}
