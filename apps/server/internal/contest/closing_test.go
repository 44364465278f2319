package contest_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/mail"
	"sankalp.org/server/internal/model"
)

func listDueIDs(t *testing.T, f *contesttest.Fixture) []uuid.UUID {
	t.Helper()
	contestIDs, err := f.Contests.ListContestIDsToClose(t.Context())
	require.NoError(t, err)
	return contestIDs
}

func listSummaryDueIDs(t *testing.T, f *contesttest.Fixture) []uuid.UUID {
	t.Helper()
	contestIDs, err := f.Contests.ListContestIDsToSummarize(t.Context())
	require.NoError(t, err)
	return contestIDs
}

func closeClassContest(t *testing.T, f *contesttest.Fixture, language model.Language) {
	t.Helper()
	asha, kabir := f.CreateStudent("Asha"), f.CreateStudent("Kabir")
	class := f.CreateClass(asha, kabir, f.CreateStudent("Zoya"))
	_, err := f.Accounts.UpdateUser(t.Context(), class.TeacherID, model.UserUpdate{UILanguage: &language})
	require.NoError(t, err)
	weekly := f.ScheduleWeekly(class, 0)
	f.Play(weekly, asha, 10, 60_000)
	f.Play(weekly, kabir, 7, 60_000)
	f.CloseContest(weekly)
	require.NoError(t, f.Contests.SendSummary(t.Context(), weekly.ID))
}

func TestListContestIDsToClose_ListsAContestFromEndOfGraceUntilClosed(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := f.OpenMonthly()

		f.Clock.Set(monthly.EndsAt.Add(contest.GracePeriod))
		assert.Empty(t, listDueIDs(t, f))
		f.EndGrace(monthly)
		assert.Equal(t, []uuid.UUID{monthly.ID}, listDueIDs(t, f))
		f.CloseContest(monthly)
		assert.Empty(t, listDueIDs(t, f))
	})
}

func TestCloseContest_Weekly_LeavesTheMailToSendSummary(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		weekly := f.ScheduleWeekly(f.CreateClass(), 0)

		f.CloseContest(weekly)

		assert.Empty(t, f.Mailer.ListMessages())
		assert.Empty(t, listDueIDs(t, f))
		assert.Equal(t, []uuid.UUID{weekly.ID}, listSummaryDueIDs(t, f))
	})
}

func TestSendSummary_Weekly_MailsTheSummaryWithoutNames(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		closeClassContest(t, f, model.LanguageEn)

		messages := f.Mailer.ListMessages()
		require.Len(t, messages, 1)
		assert.Equal(t, "5 B: results of the weekly contest of 10/01/2027", messages[0].Subject)
		assert.Contains(t, messages[0].Body, "Students who played: 2 of 3\n\nAverage score: 8.5 out of 10\n\nThe question to go over in class (1 of 2")
		assert.NotContains(t, messages[0].Body, "Asha")
	})
}

func TestSendSummary_HindiTeacher_MailsInHindi(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		closeClassContest(t, f, model.LanguageHi)

		assert.Contains(t, f.Mailer.ListMessages()[0].Body, "3 में से 2\n\nऔसत अंक: 10 में से 8.5\n\nकक्षा में दोहराने योग्य प्रश्न (2 में से 1 ने सही उत्तर दिया):\nप्रश्न bal/")
	})
}

func TestSendSummary_Concurrently_MailsOnce(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		weekly := f.ScheduleWeekly(f.CreateClass(), 0)
		f.CloseContest(weekly)

		var group errgroup.Group
		for range 3 {
			group.Go(func() error { return f.Contests.SendSummary(t.Context(), weekly.ID) })
		}

		require.NoError(t, group.Wait())
		assert.Len(t, f.Mailer.ListMessages(), 1)
	})
}

func TestSendSummary_MailFails_StaysDue(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		weekly := f.ScheduleWeekly(f.CreateClass(), 0)
		f.CloseContest(weekly)
		f.Mailer.SetError(errors.New("SMTP is down"))

		require.Error(t, f.Contests.SendSummary(t.Context(), weekly.ID))

		assert.Equal(t, []uuid.UUID{weekly.ID}, listSummaryDueIDs(t, f))
	})
}

func TestSendSummary_RecipientRejected_StopsRetrying(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		weekly := f.ScheduleWeekly(f.CreateClass(), 0)
		f.Mailer.SetError(mail.ErrRecipientRejected)
		f.CloseContest(weekly)

		require.NoError(t, f.Contests.SendSummary(t.Context(), weekly.ID))

		assert.Empty(t, listSummaryDueIDs(t, f))
	})
}

func TestSendSummary_MailFailsUntilTheDeadline_StopsRetrying(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		weekly := f.ScheduleWeekly(f.CreateClass(), 0)
		f.Mailer.SetError(errors.New("SMTP is down"))
		f.CloseContest(weekly)
		f.Clock.Set(weekly.EndsAt.Add(contest.SummaryDeadline))

		require.NoError(t, f.Contests.SendSummary(t.Context(), weekly.ID))

		assert.Empty(t, listSummaryDueIDs(t, f))
	})
}

func TestSendSummary_DeletedClass_SendsNothing(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass()
		weekly := f.ScheduleWeekly(class, 0)
		require.NoError(t, f.Classes.DeleteClass(t.Context(), class.TeacherID, class.ID))
		f.CloseContest(weekly)

		require.NoError(t, f.Contests.SendSummary(t.Context(), weekly.ID))

		assert.Empty(t, listSummaryDueIDs(t, f))
		assert.Empty(t, f.Mailer.ListMessages())
	})
}
