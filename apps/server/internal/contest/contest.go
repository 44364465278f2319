// Package contest schedules, grades and ranks the daily, weekly, monthly and yearly contests.
package contest

import (
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/model"
)

const (
	// GracePeriod is how long after its end a contest accepts the entries of started attempts.
	GracePeriod = 30 * time.Second
	// TopCount is the length of the standings, and the lowest rank that a certificate shows.
	TopCount = 100

	day = 24 * time.Hour
	// derivedIDVersion is the version of the UUIDs that are derived from idNamespace.
	derivedIDVersion = 5
)

// IndiaTime is Asia/Kolkata, which has no daylight saving time.
var IndiaTime = time.FixedZone("IST", 5*60*60+30*60)

var idNamespace = uuid.MustParse("6f0c1d52-3b7e-4c0a-9a55-1f2f6d8e4b31")

var questionCountByKind = map[model.ContestKind]int{
	model.ContestKindDaily:   5,
	model.ContestKindWeekly:  10,
	model.ContestKindMonthly: 15,
	model.ContestKindYearly:  25,
}

// Contest is one set of questions with its window.
type Contest struct {
	ID   uuid.UUID
	Kind model.ContestKind
	// ClassID is set for a weekly contest, until its class is deleted.
	ClassID     *uuid.UUID
	Stage       model.Stage
	Date        model.Date
	StartsAt    time.Time
	EndsAt      time.Time
	TopicIDs    []int
	QuestionIDs []uuid.UUID
	// Questions is a snapshot, which only ScheduleAhead changes. The List methods of Store leave it nil.
	Questions []model.Question
	// ClosedAt is when the final ranks were stored.
	ClosedAt *time.Time
}

// GetState derives the state from the window, so that it never waits for a job.
func (c Contest) GetState(now time.Time) model.ContestState {
	switch {
	case now.Before(c.StartsAt):
		return model.ContestStateScheduled
	case now.Before(c.EndsAt):
		return model.ContestStateOpen
	}
	return model.ContestStateClosed
}

// GetRoundID identifies what a child can enter only once. The contests of one kind and date share it
// across stages, so that a change of class gives no second attempt. A weekly contest is its own round.
func (c Contest) GetRoundID() uuid.UUID {
	if c.Kind == model.ContestKindWeekly {
		return c.ID
	}
	return uuid.NewSHA1(idNamespace, []byte(string(c.Kind)+"/"+c.Date.String()))
}

// Summarize returns the contest without its questions.
func (c Contest) Summarize(now time.Time) model.Contest {
	return model.Contest{
		ID: c.ID, Kind: c.Kind, ClassID: c.ClassID, Stage: c.Stage, Date: c.Date,
		StartsAt: c.StartsAt, EndsAt: c.EndsAt, State: c.GetState(now), QuestionCount: len(c.QuestionIDs),
	}
}

func (c Contest) hasGraceEnded(now time.Time) bool {
	return now.After(c.EndsAt.Add(GracePeriod))
}

func (c Contest) isNational() bool {
	return c.Kind == model.ContestKindMonthly || c.Kind == model.ContestKindYearly
}

// deriveContestID gives every replica the same id for an automatically scheduled contest.
func deriveContestID(kind model.ContestKind, stage model.Stage, date model.Date) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte(string(kind)+"/"+string(stage)+"/"+date.String()))
}

func addDays(date model.Date, dayCount int) model.Date {
	return model.Date{Time: date.AddDate(0, 0, dayCount)}
}

func getIndiaDate(instant time.Time) model.Date {
	return model.DateOf(instant.In(IndiaTime))
}

func getIndiaMidnight(date model.Date) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, IndiaTime).UTC()
}
