package plan

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/model"
)

// ScopeToSeats is a GORM scope that selects a company's members in the order in which they fill
// its plan's seats: admins first, then by seniority.
func ScopeToSeats(companyID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Model(&model.User{}).
			Where("company_id = ? AND deleted_at IS NULL", companyID).
			Order("role = 'company_admin' DESC, joined_company_at, id")
	}
}

// ListMemberIDs returns a company's members in the order of ScopeToSeats.
func ListMemberIDs(tx *gorm.DB, companyID uuid.UUID) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	if err := tx.Scopes(ScopeToSeats(companyID)).Pluck("id", &memberIDs).Error; err != nil {
		return nil, fmt.Errorf("list members of company %s: %w", companyID, err)
	}
	return memberIDs, nil
}

// ReserveSeats refuses when the company's plan has no room for newMemberCount more members.
// The caller adds or invites them in the same transaction.
func ReserveSeats(tx *gorm.DB, companyID uuid.UUID, newMemberCount int) error {
	if err := LockHolder(tx, companyID); err != nil {
		return err
	}
	plan, err := Load(tx, companyID)
	if err != nil {
		return err
	}
	memberIDs, err := ListMemberIDs(tx, companyID)
	if err != nil {
		return err
	}
	if len(memberIDs)+newMemberCount > plan.MaxUsers {
		return newLimitError("users").With("Count", plan.MaxUsers)
	}
	return nil
}

// IsReadOnlyUser reports whether the user is beyond the user limit of their company's plan.
func IsReadOnlyUser(tx *gorm.DB, user model.User) (bool, error) {
	if user.CompanyID == nil {
		return false, nil
	}
	plan, err := Load(tx, *user.CompanyID)
	if err != nil {
		return false, err
	}
	memberIDs, err := ListMemberIDs(tx, *user.CompanyID)
	if err != nil {
		return false, err
	}
	// A user who was removed since their request began has no seat at all.
	seatIndex := slices.Index(memberIDs, user.ID)
	return seatIndex < 0 || seatIndex >= plan.MaxUsers, nil
}

// RequireWritableUser refuses a write by a user whom a downgrade made read-only.
func RequireWritableUser(tx *gorm.DB, actor model.User) error {
	isReadOnly, err := IsReadOnlyUser(tx, actor)
	if err != nil {
		return err
	}
	if isReadOnly {
		return newLimitError("read_only_user")
	}
	return nil
}
