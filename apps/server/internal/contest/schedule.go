package contest

import (
	"time"

	"sankalp.org/server/internal/model"
)

// Schedule is when the national contests recur. Start times are measured from midnight in India.
type Schedule struct {
	// The monthly contest is on the last MonthlyWeekday of the month. Sunday is 0.
	MonthlyWeekday   time.Weekday  `env:"MONTHLY_CONTEST_WEEKDAY" envDefault:"0" validate:"min=0,max=6"`
	MonthlyStartTime time.Duration `env:"MONTHLY_CONTEST_START_TIME" envDefault:"18h" validate:"min=0,lt=24h"`
	MonthlyDuration  time.Duration `env:"MONTHLY_CONTEST_DURATION" envDefault:"30m" validate:"min=10m,max=24h"`
	YearlyMonth      time.Month    `env:"YEARLY_CONTEST_MONTH" envDefault:"11" validate:"min=1,max=12"`
	YearlyDay        int           `env:"YEARLY_CONTEST_DAY" envDefault:"14" validate:"min=1,max=31"`
	YearlyStartTime  time.Duration `env:"YEARLY_CONTEST_START_TIME" envDefault:"10h" validate:"min=0,lt=24h"`
	YearlyDuration   time.Duration `env:"YEARLY_CONTEST_DURATION" envDefault:"10h" validate:"min=15m,max=24h"`
}

type window struct {
	startsAt time.Time
	endsAt   time.Time
}

// listUpcomingWindows returns the open window of a national kind, if any, and then the next one.
func (s Schedule) listUpcomingWindows(kind model.ContestKind, now time.Time) []window {
	var windows []window
	// The window of the previous period can run past midnight into this one.
	for periodOffset := -1; ; periodOffset++ {
		candidate := s.getWindow(kind, getIndiaDate(now), periodOffset)
		if candidate.endsAt.After(now) {
			windows = append(windows, candidate)
		}
		if candidate.startsAt.After(now) {
			return windows
		}
	}
}

// getWindow returns the window that is periodOffset months or years after the period of today.
func (s Schedule) getWindow(kind model.ContestKind, today model.Date, periodOffset int) window {
	if kind == model.ContestKindYearly {
		midnight := time.Date(today.Year()+periodOffset, s.YearlyMonth, s.YearlyDay, 0, 0, 0, 0, IndiaTime)
		return newWindow(midnight.Add(s.YearlyStartTime), s.YearlyDuration)
	}
	// Day 0 of a month is the last day of the month before it.
	midnight := time.Date(today.Year(), today.Month()+time.Month(periodOffset+1), 0, 0, 0, 0, 0, IndiaTime)
	for midnight.Weekday() != s.MonthlyWeekday {
		midnight = midnight.AddDate(0, 0, -1)
	}
	return newWindow(midnight.Add(s.MonthlyStartTime), s.MonthlyDuration)
}

func newWindow(startsAt time.Time, duration time.Duration) window {
	return window{startsAt: startsAt.UTC(), endsAt: startsAt.Add(duration).UTC()}
}
