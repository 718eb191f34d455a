// Package clock supplies the current time, so that tests can replace it.
package clock

import "time"

// MaxSkew is how far the clock of a phone, a feed or a sensor may run ahead of the server's.
const MaxSkew = 2 * time.Minute

// Clock returns the current time in UTC.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time at PostgreSQL's precision, so a stored value reads back equal.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
