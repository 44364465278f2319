package contest

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/cache"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/content"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/validation"
)

const (
	// RefreshInterval is how long a change takes to reach the caches and sockets of every replica.
	RefreshInterval = 2 * time.Second

	cachedContestCount = 512
)

// Dependencies is what a Service calls.
type Dependencies struct {
	Store    Store
	Accounts *account.Service
	Children *child.Service
	Classes  *classroom.Service
	Content  *content.Service
	Mailer   mail.Sender
	Logger   *slog.Logger
	Now      func() time.Time
}

// Service holds the rules for contests.
type Service struct {
	store    Store
	accounts *account.Service
	children *child.Service
	classes  *classroom.Service
	content  *content.Service
	mailer   mail.Sender
	logger   *slog.Logger
	now      func() time.Time
	schedule Schedule

	contestCache   *cache.Cache[uuid.UUID, Contest]
	calendarCache  *cache.Cache[model.Stage, stageCalendar]
	standingsCache *cache.Cache[uuid.UUID, *StandingsSnapshot]
	standingsFeed  *standingsFeed
}

// NewService fails if schedule is invalid.
func NewService(schedule Schedule, dependencies Dependencies) (*Service, error) {
	if err := validation.Check(schedule); err != nil {
		return nil, fmt.Errorf("check contest schedule: %w", err)
	}
	s := &Service{
		store:    dependencies.Store,
		accounts: dependencies.Accounts,
		children: dependencies.Children,
		classes:  dependencies.Classes,
		content:  dependencies.Content,
		mailer:   dependencies.Mailer,
		logger:   dependencies.Logger,
		now:      dependencies.Now,
		schedule: schedule,
	}
	s.contestCache = cache.New(cachedContestCount, RefreshInterval, s.now, s.store.GetContest)
	s.calendarCache = cache.New(len(model.Stages), RefreshInterval, s.now, s.loadCalendar)
	s.standingsCache = cache.New(cachedContestCount, RefreshInterval, s.now, s.loadStandings)
	s.standingsFeed = newStandingsFeed(s.reloadStandings, dependencies.Logger)
	return s, nil
}

// invalidateContest shows a change on this replica at once.
func (s *Service) invalidateContest(contest Contest) {
	s.contestCache.Invalidate(contest.ID)
	s.standingsCache.Invalidate(contest.ID)
	if contest.isNational() {
		s.calendarCache.Invalidate(contest.Stage)
	}
}
