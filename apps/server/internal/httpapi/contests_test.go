package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

func TestOpenRankedContest_NoResponseToAParentHasAnswersOrOtherChildren(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, kabir := f.CreateStudent("Asha"), f.CreateStudent("Kabir")
		class := f.CreateClass(asha, kabir)
		childQuery := "?childId=" + asha.ChildID.String()
		var bodies []string
		send := func(method, target string, body any, expectedStatus int) {
			response := f.Send(method, target, asha.AccessToken, body)
			require.Equal(t, expectedStatus, response.Code, "%s %s", method, target)
			bodies = append(bodies, response.Body.String())
		}

		for _, ranked := range []contest.Contest{f.ScheduleWeekly(class, 0), f.OpenMonthly(), f.OpenNational(model.ContestKindYearly, model.StageBal)} {
			f.Start(ranked, asha, kabir)
			_, err := f.Submit(ranked, kabir, 9, 60_000)
			require.NoError(t, err)
			path := "/contests/" + ranked.ID.String()
			send(http.MethodPost, path+"/attempts", model.ChildReference{ChildID: asha.ChildID}, http.StatusOK)
			send(http.MethodPost, path+"/entries", contesttest.BuildEntryInput(ranked, asha, 5, 60_000), http.StatusOK)
			send(http.MethodGet, path+"/standings"+childQuery, nil, http.StatusOK)
			send(http.MethodGet, path+"/review"+childQuery, nil, http.StatusConflict)
			send(http.MethodGet, fmt.Sprintf("/classes/%s/contests/%s/results", class.ID, ranked.ID), nil, http.StatusNotFound)
		}
		send(http.MethodGet, "/classes/"+class.ID.String()+"/members", nil, http.StatusNotFound)
		for _, target := range []string{"/contests" + childQuery, "/progress", "/certificates"} {
			send(http.MethodGet, target, nil, http.StatusOK)
		}

		for _, secret := range []string{"correctIndex", "explanation", `"answers"`, "Kabir", kabir.ChildID.String()} {
			assert.NotContains(t, strings.Join(bodies, "\n"), secret)
		}
	})
}

func TestContestOnlyQuestions_AreInNoResponseThatHasAnswers(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha := f.CreateStudent("Asha")

		for _, target := range []string{"/booklet?stage=bal", "/daily-contests?stage=bal&from=2027-01-10&to=2027-01-17"} {
			body := f.Send(http.MethodGet, target, asha.AccessToken, nil).Body.String()

			assert.Contains(t, body, "bal/booklet")
			assert.NotContains(t, body, "bal/contest")
		}
	})
}

func TestSubmitEntry_LateMonthly_Is409WithNextStart(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		monthly := f.OpenMonthly()
		f.Clock.Advance(31 * time.Minute)
		asha := f.CreateStudent("Asha")

		response := f.Send(http.MethodPost, "/contests/"+monthly.ID.String()+"/entries", asha.AccessToken, contesttest.BuildEntryInput(monthly, asha, 9, 60_000))

		problem := apptest.DecodeBody[model.Problem](t, response, http.StatusConflict)
		assert.Equal(t, model.ProblemCodeContestClosed, problem.Code)
		assert.Equal(t, new(time.Date(2027, time.January, 31, 12, 30, 0, 0, time.UTC)), problem.NextStartsAt)
	})
}

func TestGetStandings_WithChildID_AddsOwnToTheSharedJSON(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		asha, monthly := f.CreateStudent("Asha"), f.OpenMonthly()
		f.Play(monthly, asha, 9, 60_000)

		response := f.Send(http.MethodGet, fmt.Sprintf("/contests/%s/standings?childId=%s", monthly.ID, asha.ChildID), asha.AccessToken, nil)

		standings := apptest.DecodeBody[model.Standings](t, response, http.StatusOK)
		require.NotNil(t, standings.Own)
		assert.Equal(t, f.GetStandings(monthly, asha), standings)
	})
}

func TestExportClassResults_IsCSV(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		class := f.CreateClass(f.CreateStudent("=1+1"))
		weekly := f.ScheduleWeekly(class, 0)

		response := f.Send(http.MethodGet, fmt.Sprintf("/classes/%s/contests/%s/results.csv?language=en", class.ID, weekly.ID), class.AccessToken, nil)

		assert.Equal(t, "text/csv", response.Header().Get("Content-Type"))
		assert.Contains(t, response.Body.String(), ",'=1+1,,10,,Not played\r\n")
	})
}
