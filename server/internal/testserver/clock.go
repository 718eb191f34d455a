package testserver

import (
	"sync"
	"time"
)

// FakeClock stands still until a test moves it.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewFakeClock returns a clock at 2027-06-15 10:00 UTC.
func NewFakeClock() *FakeClock {
	return &FakeClock{now: time.Date(2027, time.June, 15, 10, 0, 0, 0, time.UTC)}
}

// Now implements clock.Clock.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to an instant.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward.
func (c *FakeClock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}

// AdvanceClock moves the clock forward and keeps every session from reaching its idle timeout.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.T.Helper()
	s.Clock.Advance(duration)
	s.ExecuteSQL("UPDATE sessions SET last_used_at = ?", s.Clock.Now())
}
