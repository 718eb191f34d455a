// Package schedule computes when inspections are due. A date is a time.Time at midnight UTC.
package schedule

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the host's time zone database.
)

// time.LoadLocation parses the zone's file on every call.
var locationCache sync.Map

// GetLocation returns a site's time zone. Zone names come from the gazetteer, so an unknown one panics.
func GetLocation(timeZone string) *time.Location {
	if cached, ok := locationCache.Load(timeZone); ok {
		return cached.(*time.Location)
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		panic(fmt.Errorf("load time zone %q: %w", timeZone, err))
	}
	locationCache.Store(timeZone, location)
	return location
}

// GetToday returns the date in timeZone at the instant now.
func GetToday(now time.Time, timeZone string) time.Time {
	year, month, day := now.In(GetLocation(timeZone)).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetStartOfDay returns the instant at which date begins in timeZone.
func GetStartOfDay(date time.Time, timeZone string) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, GetLocation(timeZone)).UTC()
}

// AddMonths adds monthCount months to date, clamping to the last day of the resulting month.
func AddMonths(date time.Time, monthCount int) time.Time {
	year, month, day := date.Date()
	lastDay := time.Date(year, month+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return time.Date(lastDay.Year(), lastDay.Month(), min(day, lastDay.Day()), 0, 0, 0, 0, time.UTC)
}

// CountDays returns the number of days from one date to another; negative when to is earlier.
func CountDays(from, to time.Time) int {
	const secondsPerDay = 24 * 60 * 60
	return int((to.Unix() - from.Unix()) / secondsPerDay)
}
