package model

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// Date is a calendar date, held as midnight UTC.
type Date = types.Date

// DateOf returns the calendar date of instant in its own location.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// ClampInstant limits a time from a client's clock to the range from the Unix epoch to now, at the
// millisecond precision that clients keep.
func ClampInstant(instant, now time.Time) time.Time {
	return time.UnixMilli(min(max(instant.UnixMilli(), 0), now.UnixMilli())).UTC()
}
