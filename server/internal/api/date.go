package api

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// Date is a calendar day, written as YYYY-MM-DD.
type Date = types.Date

// NewOptionalDate converts a nullable date column.
func NewOptionalDate(date *time.Time) *Date {
	if date == nil {
		return nil
	}
	return &Date{Time: *date}
}
