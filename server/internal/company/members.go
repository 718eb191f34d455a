package company

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// ListMembers returns the members of the actor's company in the order in which they fill its seats.
func (s *Service) ListMembers(ctx context.Context, actor model.User) (api.CompanyMemberList, error) {
	companyID, err := access.RequireCompanyMember(actor)
	if err != nil {
		return api.CompanyMemberList{}, err
	}
	db := s.DB.WithContext(ctx)
	companyPlan, err := plan.Load(db, companyID)
	if err != nil {
		return api.CompanyMemberList{}, err
	}
	var users []model.User
	if err := db.Scopes(plan.ScopeToSeats(companyID)).Find(&users).Error; err != nil {
		return api.CompanyMemberList{}, fmt.Errorf("list members of company %s: %w", companyID, err)
	}
	members := make([]api.CompanyMember, len(users))
	for index, user := range users {
		members[index] = api.CompanyMember{
			ID:          user.ID,
			DisplayName: user.DisplayName,
			Email:       user.Email,
			Role:        api.CompanyRole(user.Role),
			IsReadOnly:  index >= companyPlan.MaxUsers,
			JoinedAt:    *user.JoinedCompanyAt,
		}
	}
	return api.CompanyMemberList{Items: members}, nil
}

// ChangeRole makes a member an admin or a technician. A company always keeps one admin.
func (s *Service) ChangeRole(ctx context.Context, actor model.User, memberID uuid.UUID, role api.CompanyRole) error {
	return s.administerMember(ctx, actor, memberID, func(tx *gorm.DB, member model.User) error {
		return membership.ChangeRole(tx, member, api.Role(role))
	})
}

// HandOverCompany makes another member an admin and the actor a technician.
func (s *Service) HandOverCompany(ctx context.Context, actor model.User, memberID uuid.UUID) error {
	if memberID == actor.ID {
		return apperror.InvalidField("id", "invalid")
	}
	return s.administerMember(ctx, actor, memberID, func(tx *gorm.DB, member model.User) error {
		if err := membership.ChangeRole(tx, member, api.RoleCompanyAdmin); err != nil {
			return err
		}
		return membership.ChangeRole(tx, actor, api.RoleTechnician)
	})
}

// administerMember runs change on a member of the locked company that the actor administers.
func (s *Service) administerMember(ctx context.Context, actor model.User, memberID uuid.UUID, change func(*gorm.DB, model.User) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		companyID, err := membership.LockAdministeredCompany(tx, actor)
		if err != nil {
			return err
		}
		member, err := loadMember(tx, companyID, memberID)
		if err != nil {
			return err
		}
		return change(tx, member)
	})
}

func loadMember(tx *gorm.DB, companyID, memberID uuid.UUID) (model.User, error) {
	var member model.User
	if err := tx.Take(&member, "id = ? AND company_id = ?", memberID, companyID).Error; err != nil {
		return member, fmt.Errorf("load member %s of company %s: %w", memberID, companyID, err)
	}
	return member, nil
}
