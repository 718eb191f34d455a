// Package emailtest provides test doubles for outgoing e-mail.
package emailtest

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fulmara/internal/email"
)

const (
	waitTimeout  = 90 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Recorder is an email.Sender that keeps messages in memory. Its zero value is ready for use.
type Recorder struct {
	mutex          sync.Mutex
	messages       []email.Message
	returnedCounts map[string]int
}

// Send implements email.Sender.
func (r *Recorder) Send(_ context.Context, message email.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the messages sent to address so far, oldest first.
func (r *Recorder) ListMessages(address string) []email.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var messages []email.Message
	for _, message := range r.messages {
		if message.To == address {
			messages = append(messages, message)
		}
	}
	return messages
}

// WaitForMessage returns the oldest message to address that it has not returned yet.
// It fails the test when none arrives before the timeout.
func (r *Recorder) WaitForMessage(t testing.TB, address string) email.Message {
	t.Helper()
	index := r.reserveIndex(address)
	require.Eventually(t, func() bool { return len(r.ListMessages(address)) > index },
		waitTimeout, pollInterval, "e-mail %d to %s was not sent", index+1, address)
	return r.ListMessages(address)[index]
}

func (r *Recorder) reserveIndex(address string) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.returnedCounts == nil {
		r.returnedCounts = map[string]int{}
	}
	r.returnedCounts[address]++
	return r.returnedCounts[address] - 1
}
