// Package memory implements the stores of the domain packages with maps.
package memory

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/app"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/content"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

var _ app.Store = (*Store)(nil)

type userRow struct {
	account.Account
	syncRevision    int64
	childIDs        []uuid.UUID
	deletedChildIDs []uuid.UUID
	failedJoinTimes []time.Time
}

// childRow holds every record of a child, so that removing it cascades.
type childRow struct {
	model.Child
	parentID  uuid.UUID
	progress  revisedMap[model.LessonProgress]
	homeTasks revisedMap[model.HomeTask]
	lampDates revisedMap[model.LampDate]
	cards     revisedMap[model.ChildCard]

	memberships        []membershipRow
	registeredRoundIDs []uuid.UUID
	attempts           []contest.Attempt
	entries            []entryRow
}

// Store is safe for concurrent use: one mutex serializes all calls.
type Store struct {
	mutex            sync.Mutex
	users            map[uuid.UUID]*userRow
	userIDByAppleSub map[string]uuid.UUID
	nonceExpiries    map[string]time.Time
	sessions         []*sessionRow
	children         map[uuid.UUID]*childRow
	documents        []content.Document
	contentRevision  int64
	classes          []*classroom.Class
	contests         map[uuid.UUID]*contestRow
}

// NewStore returns an empty Store.
func NewStore() *Store {
	return &Store{
		users:            map[uuid.UUID]*userRow{},
		userIDByAppleSub: map[string]uuid.UUID{},
		nonceExpiries:    map[string]time.Time{},
		children:         map[uuid.UUID]*childRow{},
		contests:         map[uuid.UUID]*contestRow{},
	}
}

// Ping always succeeds.
func (s *Store) Ping(context.Context) error {
	return nil
}

// IsTransientError is always false, since this store has no connection to lose.
func (s *Store) IsTransientError(error) bool {
	return false
}

// lock returns the function that unlocks, for `defer s.lock()()`.
func (s *Store) lock() func() {
	s.mutex.Lock()
	return s.mutex.Unlock
}
