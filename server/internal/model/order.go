package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Order is a request for a plan, whose holder is either UserID or CompanyID.
type Order struct {
	ID            uuid.UUID
	Number        int64 `gorm:"->"`
	UserID        *uuid.UUID
	CompanyID     *uuid.UUID
	HolderID      uuid.UUID `gorm:"->"`
	HolderName    string
	BuyerID       *uuid.UUID
	PlanID        api.PlanID
	MonthlyPrice  *float64
	Currency      *string
	State         api.OrderState
	DeclineReason *string
	CreatedAt     time.Time
	ClosedAt      *time.Time
}
