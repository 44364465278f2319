package contest

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/model"
)

// Attempt records when a child received the questions of a ranked contest.
type Attempt struct {
	ChildID   uuid.UUID
	RoundID   uuid.UUID
	ContestID uuid.UUID
	StartedAt time.Time
}

// Entry is the graded answers of one child.
type Entry struct {
	ChildID     uuid.UUID
	ContestID   uuid.UUID
	Answers     []int
	Score       int
	DurationMs  int
	SubmittedAt time.Time
	// FinalRank is set once the contest has been closed.
	FinalRank *int
}

// Submission is an entry with what the store needs to accept it in one statement.
type Submission struct {
	Entry
	ParentID      uuid.UUID
	RoundID       uuid.UUID
	MinDurationMs int
}

// Entrant is an entry with what other families may see of its child. SubmittedAt is not filled.
type Entrant struct {
	Entry
	Avatar      model.Avatar
	ClassNumber int
}

// Store persists contests and entries. A missing row is an apperror.NotFound.
type Store interface {
	// InsertContest does nothing if the id exists, or if the class has a contest on that date.
	InsertContest(ctx context.Context, contest Contest) error
	GetContest(ctx context.Context, contestID uuid.UUID) (Contest, error)
	// ListStageContests and ListClassContests order by start.
	ListStageContests(ctx context.Context, kind model.ContestKind, stage model.Stage, from model.Date) ([]Contest, error)
	ListClassContests(ctx context.Context, classID uuid.UUID) ([]Contest, error)
	// UpdateContestQuestions stores Questions and QuestionIDs.
	UpdateContestQuestions(ctx context.Context, contest Contest) error
	// ExtendContest does nothing if the contest has been closed, or ends after endsAt.
	ExtendContest(ctx context.Context, contestID uuid.UUID, endsAt time.Time) error
	DeleteContest(ctx context.Context, contestID uuid.UUID) error

	// ListDueContestIDs returns the ranked contests that ended before endedBefore, and have not been closed.
	ListDueContestIDs(ctx context.Context, endedBefore time.Time) ([]uuid.UUID, error)
	// CloseContest waits for the entries being written, refuses later ones and stores the final
	// ranks. It does nothing if the contest has been closed.
	CloseContest(ctx context.Context, contestID uuid.UUID, closedAt time.Time) error
	// ListSummaryDueContestIDs returns the closed contests that still need DeliverSummary.
	ListSummaryDueContestIDs(ctx context.Context) ([]uuid.UUID, error)
	// DeliverSummary calls send if the contest of a class has been closed, unless an earlier or
	// concurrent call succeeds.
	DeliverSummary(ctx context.Context, contestID uuid.UUID, send func() error) error

	InsertRegistration(ctx context.Context, childID, roundID uuid.UUID) error
	ListRegisteredRoundIDs(ctx context.Context, childID uuid.UUID) ([]uuid.UUID, error)
	// InsertAttempt returns false if the child has an attempt in the round.
	InsertAttempt(ctx context.Context, attempt Attempt) (isInserted bool, err error)
	GetAttempt(ctx context.Context, childID, roundID uuid.UUID) (Attempt, error)

	// InsertEntry returns after the commit, or returns nil without storing anything. It stores the
	// entry if the child belongs to ParentID and has no entry in the round, the contest has not
	// been closed, and the child has an attempt in it (which a daily contest does not need).
	// DurationMs is lowered to the time since the attempt, and then raised to MinDurationMs.
	// A yearly entry receives a certificate.
	InsertEntry(ctx context.Context, submission Submission) (*Entry, error)
	GetEntry(ctx context.Context, parentID, childID, roundID uuid.UUID) (Entry, error)
	CountEntries(ctx context.Context, contestID uuid.UUID) (int, error)
	// CountMemberEntries counts the entries of the current members, by contest id.
	CountMemberEntries(ctx context.Context, classID uuid.UUID) (map[uuid.UUID]int, error)
	// ListTopEntrants orders by higher score, then shorter duration, then child id.
	ListTopEntrants(ctx context.Context, contestID uuid.UUID, maxCount int) ([]Entrant, error)
}
