package contest

import (
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/model"
)

func TestListUpcomingWindows(t *testing.T) {
	schedule, err := env.ParseAsWithOptions[Schedule](env.Options{Environment: map[string]string{}})
	require.NoError(t, err)
	testCases := []struct {
		name     string
		kind     model.ContestKind
		now      string
		expected []string
	}{
		{"month ends on a Sunday", model.ContestKindMonthly, "2027-01-10T06:00:00Z", []string{"2027-01-31 18:00–18:30"}},
		{"open window", model.ContestKindMonthly, "2027-01-31T12:30:00Z", []string{"2027-01-31 18:00–18:30", "2027-02-28 18:00–18:30"}},
		{"instant of the end", model.ContestKindMonthly, "2027-02-28T13:00:00Z", []string{"2027-03-28 18:00–18:30"}},
		{"turn of the year", model.ContestKindMonthly, "2027-12-31T20:00:00Z", []string{"2028-01-30 18:00–18:30"}},
		{"before 14 November", model.ContestKindYearly, "2027-01-10T06:00:00Z", []string{"2027-11-14 10:00–20:00"}},
		{"after 14 November", model.ContestKindYearly, "2027-11-14T14:30:00Z", []string{"2028-11-14 10:00–20:00"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			now, err := time.Parse(time.RFC3339, testCase.now)
			require.NoError(t, err)

			var actual []string
			for _, upcoming := range schedule.listUpcomingWindows(testCase.kind, now) {
				actual = append(actual, upcoming.startsAt.In(IndiaTime).Format("2006-01-02 15:04–")+upcoming.endsAt.In(IndiaTime).Format("15:04"))
			}

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestNewService_InvalidSchedule_Fails(t *testing.T) {
	schedule, err := env.ParseAsWithOptions[Schedule](env.Options{Environment: map[string]string{"MONTHLY_CONTEST_WEEKDAY": "7"}})
	require.NoError(t, err)

	_, err = NewService(schedule, Dependencies{})

	assert.ErrorContains(t, err, "MONTHLY_CONTEST_WEEKDAY")
}
