// Package page implements keyset pagination with opaque cursors.
package page

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fulmara/internal/apperror"
)

const defaultLimit = 50

// TimeKey is the sort key of a list ordered by a time, then by id.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// NameKey is the sort key of a list ordered by a name, then by id.
type NameKey struct {
	Name string
	ID   uuid.UUID
}

// Request is a parsed `limit` and `cursor`. K is the list's sort key: an id, or a struct of columns.
type Request[K any] struct {
	Limit int
	// After is the key of the previous page's last row; nil on the first page.
	After *K
}

// Parse reads the pagination parameters of a list operation.
func Parse[K any](limit *int, cursor *string) (Request[K], error) {
	request := Request[K]{Limit: defaultLimit}
	if limit != nil {
		request.Limit = *limit
	}
	if cursor == nil || *cursor == "" {
		return request, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &request.After) != nil {
		return request, apperror.InvalidField("cursor", "invalid")
	}
	return request, nil
}

// QueryLimit is the number of rows to read: one more than the page shows whether another follows.
func (r Request[K]) QueryLimit() int {
	return r.Limit + 1
}

// Trim cuts rows, read with QueryLimit, to the page and returns the next cursor, or nil at the end.
func Trim[R, K any](request Request[K], rows []R, getKey func(R) K) ([]R, *string) {
	if len(rows) <= request.Limit {
		return rows, nil
	}
	rows = rows[:request.Limit]
	encodedKey, err := json.Marshal(getKey(rows[len(rows)-1]))
	if err != nil {
		panic(fmt.Errorf("encode cursor key: %w", err))
	}
	return rows, new(base64.RawURLEncoding.EncodeToString(encodedKey))
}
