// Package email defines outgoing e-mail, its text and HTML layout, and its SMTP transport.
// Features do not send e-mail themselves: they write it to the outbox.
package email

import (
	"context"
	"errors"
)

// ErrRejected marks a failure that a retry cannot fix, such as an unknown mailbox.
var ErrRejected = errors.New("e-mail permanently rejected")

// Message is an e-mail in its recipient's language. Every field is plain text, which the layout
// escapes. The body shows the subject, then the non-empty fields in the order of their declaration.
type Message struct {
	// ID becomes the Message-ID header, so that a mailbox can discard a repeated delivery.
	// The outbox sets it.
	ID string `json:"-"`
	// To is the recipient's address, without a display name.
	To string `json:"to"`
	// Language is the BCP 47 tag of the texts.
	Language   string   `json:"language"`
	Subject    string   `json:"subject"`
	Paragraphs []string `json:"paragraphs,omitempty"`
	// Code is a single-use code, shown in large type.
	Code   string `json:"code,omitempty"`
	Items  []Item `json:"items,omitempty"`
	Action *Link  `json:"action,omitempty"`
	Footer string `json:"footer,omitempty"`
}

// Item is one row of the list in a Message.
type Item struct {
	Title  string `json:"title"`
	Detail string `json:"detail,omitempty"`
}

// Link is the button of a Message. The layout trusts URL, which must not contain user input.
type Link struct {
	Label string `json:"label"`
	URL   string `json:"url"`
}

// Sender delivers a Message. Its error wraps ErrRejected when the failure is permanent.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
