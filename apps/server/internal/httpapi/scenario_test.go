package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/publish"
)

// scenario has a resource of every kind, so that each operation has a valid call.
type scenario struct {
	*apptest.App
	t *testing.T

	parent                        model.Session
	parentID, teacherID, editorID uuid.UUID
	child                         model.Child
	class                         model.SchoolClass
	lesson                        model.Lesson
	certificate                   model.Certificate

	closedYearlyID, futureYearlyID, openMonthlyID, openWeeklyID, futureWeeklyID uuid.UUID
}

// must returns the result of a set-up step, which has no reason to fail.
func must[Result any](result Result, err error) Result {
	if err != nil {
		panic(err)
	}
	return result
}

func newScenario(t *testing.T, app *apptest.App) *scenario {
	ctx := t.Context()
	app.PublishFixture()
	s := &scenario{App: app, t: t, parent: app.CreateUser(model.RoleParent), teacherID: app.CreateUser(model.RoleTeacher).User.ID}
	s.parentID = s.parent.User.ID
	s.editorID = must(app.Accounts.Authenticate(must(account.GrantEditor(ctx, app.Store, app.Tokens, "editor"))))
	s.child = app.CreateChild(s.parentID)
	s.lesson = must(app.Content.GetLesson(ctx, publish.DeriveID("bal-1")))
	s.class = must(app.Classes.CreateClass(ctx, s.teacherID, model.ClassInput{ID: uuid.New(), Name: "5 A", ClassNumber: 5}))
	must(app.Classes.JoinClass(ctx, s.parentID, model.JoinClassRequest{ChildID: s.child.ID, Code: s.class.Code}))

	s.closedYearlyID = s.createNationalContest(model.ContestKindYearly, 0)
	require.NoError(t, app.Contests.Register(ctx, s.parentID, s.child.ID, s.closedYearlyID))
	must(app.Contests.StartAttempt(ctx, s.parentID, s.child.ID, s.closedYearlyID))
	must(app.Contests.SubmitEntry(ctx, s.parentID, s.closedYearlyID, s.buildEntry(25)))
	app.Clock.Advance(2 * time.Hour)
	require.NoError(t, app.Contests.CloseContest(ctx, s.closedYearlyID))
	s.certificate = must(app.Certificates.ListCertificates(ctx, s.parentID))[0]

	s.futureYearlyID = s.createNationalContest(model.ContestKindYearly, 48*time.Hour)
	s.openMonthlyID = s.createNationalContest(model.ContestKindMonthly, 0)
	must(app.Contests.StartAttempt(ctx, s.parentID, s.child.ID, s.openMonthlyID))
	s.openWeeklyID = must(app.Contests.ScheduleWeeklyContest(ctx, s.teacherID, s.class.ID, s.buildWeeklyContest(0))).ID
	s.futureWeeklyID = must(app.Contests.ScheduleWeeklyContest(ctx, s.teacherID, s.class.ID, s.buildWeeklyContest(7))).ID
	return s
}

func (s *scenario) getDate(dayOffset int) model.Date {
	return model.DateOf(s.Clock.Now().AddDate(0, 0, dayOffset))
}

func (s *scenario) buildEntry(answerCount int) model.EntryInput {
	return model.EntryInput{ChildID: s.child.ID, Answers: make([]int, answerCount), DurationMs: new(60_000), UtcOffsetMinutes: new(330)}
}

func (s *scenario) buildWeeklyContest(dayOffset int) model.WeeklyContestInput {
	return model.WeeklyContestInput{ID: uuid.New(), Date: s.getDate(dayOffset), TopicIds: []int{1, 2}}
}

func (s *scenario) buildNationalContest(kind model.ContestKind, startsIn time.Duration) model.NationalContestInput {
	startsAt := s.Clock.Now().Add(startsIn)
	return model.NationalContestInput{ID: uuid.New(), Kind: kind, Stage: model.StageBal, StartsAt: startsAt, EndsAt: startsAt.Add(time.Hour)}
}

func (s *scenario) createNationalContest(kind model.ContestKind, startsIn time.Duration) uuid.UUID {
	return must(s.Contests.CreateNationalContest(s.t.Context(), s.buildNationalContest(kind, startsIn))).ID
}

func (s *scenario) buildSignInRequest() model.AppleSignInRequest {
	nonce := must(s.Accounts.CreateNonce(s.t.Context()))
	credential := must(s.Issuer.SignCredential(s.Issuer.BuildClaims("meera", nonce)))
	return model.AppleSignInRequest{
		IdentityToken: credential.IdentityToken, AuthorizationCode: credential.AuthorizationCode, Nonce: nonce, UILanguage: model.LanguageEn,
	}
}
