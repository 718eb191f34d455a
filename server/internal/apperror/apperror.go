// Package apperror defines the one error type that reaches clients.
package apperror

import (
	"fmt"
	"maps"
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/locale"
)

// Kind is the class of an error. The HTTP layer maps it to a status.
type Kind int

// The kinds of error.
const (
	KindInternal Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindInvalid
	KindRateLimited
	KindUnavailable
)

// FieldError says why one field is invalid. Its text is the message "field.<Reason>".
type FieldError struct {
	Reason string
	Params locale.Params
}

// Error is a refusal with a stable code. Its text is the message "error.<code>".
type Error struct {
	Kind   Kind
	Code   string
	Fields map[string]FieldError

	messageID string
	params    locale.Params
}

func newError(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code, messageID: "error." + code, params: locale.Params{}}
}

// Unauthenticated refuses missing or wrong credentials.
func Unauthenticated(code string) *Error { return newError(KindUnauthenticated, code) }

// Forbidden refuses an action on a record that the user can see.
func Forbidden(code string) *Error { return newError(KindForbidden, code) }

// NotFound answers alike for an unknown record and for one that the user cannot see.
func NotFound() *Error { return newError(KindNotFound, "not_found") }

// Conflict refuses a write that contradicts the stored state.
func Conflict(code string) *Error { return newError(KindConflict, code) }

// TooLarge refuses input past a size limit.
func TooLarge(code string) *Error { return newError(KindTooLarge, code) }

// Invalid refuses input as a whole.
func Invalid(code string) *Error { return newError(KindInvalid, code) }

// RateLimited refuses an action that was repeated too often.
func RateLimited() *Error { return newError(KindRateLimited, "rate_limited") }

// Unavailable reports a temporary failure, after which the client may retry.
func Unavailable() *Error { return newError(KindUnavailable, "unavailable") }

// InvalidFields refuses several fields, keyed by dotted path.
func InvalidFields(fields map[string]FieldError) *Error {
	err := Invalid("invalid_fields")
	err.Fields = fields
	return err
}

// InvalidField refuses one field.
func InvalidField(field, reason string) *Error {
	return Invalid("invalid_fields").WithField(field, reason)
}

// WithField adds an invalid field, whose text shares the error's parameters.
func (e *Error) WithField(field, reason string) *Error {
	if e.Fields == nil {
		e.Fields = map[string]FieldError{}
	}
	e.Fields[field] = FieldError{Reason: reason, Params: e.params}
	return e
}

// With sets a parameter of the error's texts.
func (e *Error) With(name string, value any) *Error {
	e.params[name] = value
	return e
}

// WithMessage selects the text "error.<name>" for a code that has several.
func (e *Error) WithMessage(name string) *Error {
	e.messageID = "error." + name
	return e
}

func (e *Error) Error() string {
	if len(e.Fields) == 0 {
		return e.Code
	}
	return fmt.Sprintf("%s: fields %v", e.Code, slices.Sorted(maps.Keys(e.Fields)))
}

// Localize returns the error as clients receive it.
func (e *Error) Localize(language api.Language) api.Error {
	body := api.Error{Code: e.Code, Message: locale.Translate(language, e.messageID, e.params)}
	if len(e.Fields) > 0 {
		fields := make(map[string]string, len(e.Fields))
		for path, field := range e.Fields {
			fields[path] = locale.Translate(language, "field."+field.Reason, field.Params)
		}
		body.Fields = &fields
	}
	return body
}
