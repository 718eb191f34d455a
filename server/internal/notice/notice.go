// Package notice e-mails users about a change to their account, company, plan or sites.
package notice

import (
	"time"

	"gorm.io/gorm"

	"fulmara/internal/email"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/outbox"
)

// Enqueue sends each recipient the texts "notice.<name>.subject" and ".body" after tx commits.
func Enqueue(tx *gorm.DB, now time.Time, name string, params locale.Params, recipients ...model.User) error {
	messages := make([]email.Message, len(recipients))
	for index, recipient := range recipients {
		messages[index] = Compose(recipient, name, params)
	}
	return outbox.EnqueueEmails(tx, now, messages...)
}

// Compose returns the e-mail that Enqueue sends to one recipient, in their language.
func Compose(recipient model.User, name string, params locale.Params) email.Message {
	return email.Message{
		To:         recipient.Email,
		Language:   string(recipient.Language),
		Subject:    locale.Translate(recipient.Language, "notice."+name+".subject", params),
		Paragraphs: []string{locale.Translate(recipient.Language, "notice."+name+".body", params)},
	}
}
