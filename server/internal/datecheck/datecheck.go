// Package datecheck validates the dates and times at which clients say that something happened.
package datecheck

import (
	"time"

	"fulmara/internal/apperror"
	"fulmara/internal/clock"
)

// No lightning rod is older, so an earlier year is a typing error.
const minYear = 1750

// RequirePlausibleYear refuses a date before minYear.
func RequirePlausibleYear(field string, date time.Time) error {
	if date.Year() < minYear {
		return apperror.InvalidField(field, "invalid")
	}
	return nil
}

// RequirePastDate refuses a date after today or before minYear.
func RequirePastDate(field string, date, today time.Time) error {
	if date.After(today) {
		return apperror.InvalidField(field, "date_in_future")
	}
	return RequirePlausibleYear(field, date)
}

// ResolvePastTime returns clientTime at PostgreSQL's precision, or now when it is nil or ahead by
// at most clock.MaxSkew. A later time is refused.
func ResolvePastTime(field string, clientTime *time.Time, now time.Time) (time.Time, error) {
	if clientTime == nil {
		return now, nil
	}
	if clientTime.After(now.Add(clock.MaxSkew)) {
		return time.Time{}, apperror.InvalidField(field, "time_in_future")
	}
	if clientTime.After(now) {
		return now, nil
	}
	return clientTime.UTC().Truncate(time.Microsecond), RequirePlausibleYear(field, *clientTime)
}
