// Package contesttest prepares classes, contests and entries for a test.
package contesttest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

// PlayDuration is how far Play advances the clock between the attempt and the entry.
const PlayDuration = 5 * time.Minute

// Fixture is an application with the fixture curriculum, in which option 0 is always correct.
type Fixture struct {
	*apptest.App
	t *testing.T
}

// Student is a child with its parent's credentials.
type Student struct {
	ParentID    uuid.UUID
	AccessToken string
	ChildID     uuid.UUID
}

// Class is a class with its teacher's credentials.
type Class struct {
	model.SchoolClass
	TeacherID   uuid.UUID
	AccessToken string
}

// New publishes the curriculum on application.
func New(t *testing.T, application *apptest.App) *Fixture {
	t.Helper()
	application.PublishFixture()
	return &Fixture{App: application, t: t}
}

// ForEachStore runs test on the in-memory store and on PostgreSQL.
func ForEachStore(t *testing.T, test func(t *testing.T, f *Fixture)) {
	t.Helper()
	apptest.ForEachStore(t, func(t *testing.T, application *apptest.App) { test(t, New(t, application)) })
}

// CreateStudent creates a family with one child in Class 5.
func (f *Fixture) CreateStudent(displayName string) Student {
	f.t.Helper()
	session := f.CreateUser(model.RoleParent)
	student := Student{ParentID: session.User.ID, AccessToken: session.AccessToken, ChildID: uuid.New()}
	f.UpdateStudent(student, displayName, 5)
	return student
}

// UpdateStudent changes the child's profile.
func (f *Fixture) UpdateStudent(student Student, displayName string, classNumber int) {
	f.t.Helper()
	input := f.BuildChildInput()
	input.ID, input.DisplayName, input.ClassNumber = student.ChildID, displayName, classNumber
	_, err := f.Children.PutChild(f.t.Context(), student.ParentID, input)
	require.NoError(f.t, err)
}

// CreateClass creates a teacher with a Class 5, which members join.
func (f *Fixture) CreateClass(members ...Student) Class {
	f.t.Helper()
	session := f.CreateUser(model.RoleTeacher)
	class, err := f.Classes.CreateClass(f.t.Context(), session.User.ID, model.ClassInput{ID: uuid.New(), Name: "5 B", ClassNumber: 5})
	require.NoError(f.t, err)
	for _, member := range members {
		require.NoError(f.t, f.Join(member, class.Code))
	}
	return Class{SchoolClass: class, TeacherID: session.User.ID, AccessToken: session.AccessToken}
}

// Join enters a class code for student.
func (f *Fixture) Join(student Student, code string) error {
	_, err := f.Classes.JoinClass(f.t.Context(), student.ParentID, model.JoinClassRequest{Code: code, ChildID: student.ChildID})
	return err
}

// BuildWeeklyInput returns a contest on two topics, dayOffset days from today.
func (f *Fixture) BuildWeeklyInput(dayOffset int) model.WeeklyContestInput {
	date := model.DateOf(f.Clock.Now().In(contest.IndiaTime).AddDate(0, 0, dayOffset))
	return model.WeeklyContestInput{ID: uuid.New(), Date: date, TopicIds: []int{2, 3}}
}

// ScheduleWeekly schedules the result of BuildWeeklyInput.
func (f *Fixture) ScheduleWeekly(class Class, dayOffset int) contest.Contest {
	f.t.Helper()
	scheduled, err := f.Contests.ScheduleWeeklyContest(f.t.Context(), class.TeacherID, class.ID, f.BuildWeeklyInput(dayOffset))
	require.NoError(f.t, err)
	return f.GetContest(scheduled.ID)
}

// OpenNational creates a contest that starts now and lasts 30 minutes.
func (f *Fixture) OpenNational(kind model.ContestKind, stage model.Stage) contest.Contest {
	f.t.Helper()
	now := f.Clock.Now()
	created, err := f.Contests.CreateNationalContest(f.t.Context(), model.NationalContestInput{
		ID: uuid.New(), Kind: kind, Stage: stage, StartsAt: now, EndsAt: now.Add(30 * time.Minute),
	})
	require.NoError(f.t, err)
	return f.GetContest(created.ID)
}

// OpenMonthly is OpenNational for the monthly contest of the Bal stage.
func (f *Fixture) OpenMonthly() contest.Contest {
	f.t.Helper()
	return f.OpenNational(model.ContestKindMonthly, model.StageBal)
}

// GetContest returns the stored contest.
func (f *Fixture) GetContest(contestID uuid.UUID) contest.Contest {
	f.t.Helper()
	stored, err := f.Store.GetContest(f.t.Context(), contestID)
	require.NoError(f.t, err)
	return stored
}

// Start starts an attempt for each student, after registration if target needs it.
func (f *Fixture) Start(target contest.Contest, students ...Student) {
	f.t.Helper()
	for _, student := range students {
		if target.Kind == model.ContestKindYearly {
			require.NoError(f.t, f.Contests.Register(f.t.Context(), student.ParentID, student.ChildID, target.ID))
		}
		_, err := f.Contests.StartAttempt(f.t.Context(), student.ParentID, student.ChildID, target.ID)
		require.NoError(f.t, err)
	}
}

// BuildEntryInput answers the first score questions correctly, and the others wrongly.
func BuildEntryInput(target contest.Contest, student Student, score, durationMs int) model.EntryInput {
	answers := make([]int, len(target.QuestionIDs))
	for index := score; index < len(answers); index++ {
		answers[index] = 1
	}
	return model.EntryInput{ChildID: student.ChildID, Answers: answers, DurationMs: &durationMs}
}

// Submit sends the result of BuildEntryInput.
func (f *Fixture) Submit(target contest.Contest, student Student, score, durationMs int) (model.ContestEntry, error) {
	return f.Contests.SubmitEntry(f.t.Context(), student.ParentID, target.ID, BuildEntryInput(target, student, score, durationMs))
}

// Play starts an attempt, advances the clock by PlayDuration and submits.
func (f *Fixture) Play(target contest.Contest, student Student, score, durationMs int) model.ContestEntry {
	f.t.Helper()
	f.Start(target, student)
	f.Clock.Advance(PlayDuration)
	entry, err := f.Submit(target, student, score, durationMs)
	require.NoError(f.t, err)
	return entry
}

// EndGrace moves the clock to the first instant after the grace period of target.
func (f *Fixture) EndGrace(target contest.Contest) {
	f.Clock.Set(target.EndsAt.Add(contest.GracePeriod + time.Millisecond))
}

// CloseContest ends the grace period of target, and runs the closing task.
func (f *Fixture) CloseContest(target contest.Contest) {
	f.t.Helper()
	f.EndGrace(target)
	require.NoError(f.t, f.Contests.CloseContest(f.t.Context(), target.ID))
}

// GetStandings reads the standings as student.
func (f *Fixture) GetStandings(target contest.Contest, student Student) model.Standings {
	f.t.Helper()
	snapshot, own, err := f.Contests.GetStandings(f.t.Context(), student.ParentID, target.ID, &student.ChildID)
	require.NoError(f.t, err)
	standings := snapshot.Standings
	standings.Own = own
	return standings
}

// ListEntries returns the entries that the parent's phone would pull.
func (f *Fixture) ListEntries(student Student) []model.ContestEntry {
	f.t.Helper()
	family, err := f.Progress.GetFamilyProgress(f.t.Context(), student.ParentID, nil)
	require.NoError(f.t, err)
	return family.ContestEntries
}

// PlayPerfectly enters entrantCount new children with full marks, without moving the clock.
func (f *Fixture) PlayPerfectly(target contest.Contest, entrantCount int) {
	f.t.Helper()
	var parentID uuid.UUID
	for index := range entrantCount {
		if index%child.MaxChildCount == 0 {
			parentID = f.CreateUser(model.RoleParent).User.ID
		}
		student := Student{ParentID: parentID, ChildID: f.CreateChild(parentID).ID}
		f.Start(target, student)
		_, err := f.Submit(target, student, len(target.QuestionIDs), 0)
		require.NoError(f.t, err)
	}
}
