package outbox

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/email"
	"fulmara/internal/push"
)

const (
	emailKind = "email"
	pushKind  = "push"
)

// EnqueueEmails sends the messages after tx commits.
func EnqueueEmails(tx *gorm.DB, now time.Time, messages ...email.Message) error {
	return enqueuePayloads(tx, now, emailKind, messages)
}

// EnqueuePushes sends the notifications after tx commits.
func EnqueuePushes(tx *gorm.DB, now time.Time, notifications ...push.Notification) error {
	return enqueuePayloads(tx, now, pushKind, notifications)
}

func enqueuePayloads[Payload any](tx *gorm.DB, now time.Time, kind string, payloads []Payload) error {
	entries := make([]Entry, len(payloads))
	for index, payload := range payloads {
		entries[index] = Entry{ID: uuid.New(), Kind: kind, Payload: payload, SendAt: now}
	}
	return Enqueue(tx, now, entries)
}

// RegisterSenders makes the worker deliver the entries of EnqueueEmails and EnqueuePushes.
func (w *Worker) RegisterSenders(emailSender email.Sender, pushSender push.Sender) {
	w.RegisterHandler(emailKind, EmailQueue, func(ctx context.Context, attempt Attempt) error {
		message := email.Message{ID: attempt.EntryID.String()}
		if err := attempt.DecodePayload(&message); err != nil {
			return err
		}
		return emailSender.Send(ctx, message)
	})
	w.RegisterHandler(pushKind, PushQueue, func(ctx context.Context, attempt Attempt) error {
		var notification push.Notification
		if err := attempt.DecodePayload(&notification); err != nil {
			return err
		}
		return pushSender.Send(ctx, notification)
	})
}
