package company

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/database"
	"fulmara/internal/locale"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/notice"
)

// RemoveMember ends a membership. The member's work stays with the company, under their name.
// successorID, which only an admin may give, takes over their sites and open defects.
func (s *Service) RemoveMember(ctx context.Context, actor model.User, memberID uuid.UUID, successorID *uuid.UUID) error {
	if memberID == actor.ID && successorID == nil {
		return s.leaveCompany(ctx, actor)
	}
	return s.administerMember(ctx, actor, memberID, func(tx *gorm.DB, member model.User) error {
		if successorID != nil {
			if err := s.reassignWork(tx, member, *successorID); err != nil {
				return err
			}
		}
		if err := membership.RemoveCompanyMember(tx, member); err != nil {
			return err
		}
		return s.signOutRemovedMembers(tx, *member.CompanyID, member)
	})
}

func (s *Service) leaveCompany(ctx context.Context, actor model.User) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		member, err := membership.LockActor(tx, actor)
		if err != nil {
			return err
		}
		if _, err := access.RequireCompanyMember(member); err != nil {
			return err
		}
		return membership.RemoveCompanyMember(tx, member)
	})
}

func (s *Service) reassignWork(tx *gorm.DB, member model.User, successorID uuid.UUID) error {
	if successorID == member.ID {
		return apperror.InvalidField("successorId", "invalid")
	}
	if _, err := loadMember(tx, *member.CompanyID, successorID); err != nil {
		return err
	}
	// An admin can hold defects on sites to which they are not assigned.
	siteIDs, err := membership.LockSites(tx, `company_id = ? AND id IN (
		SELECT site_id FROM site_members WHERE user_id = ? AND role = 'professional'
		UNION SELECT site_id FROM defects WHERE assignee_id = ? AND state = 'open'
	)`, member.CompanyID, member.ID, member.ID)
	if err != nil {
		return err
	}
	err = tx.Exec(`UPDATE defects SET assignee_id = ?, version = version + 1
		WHERE assignee_id = ? AND state = 'open' AND site_id = ANY(?)`,
		successorID, member.ID, database.Array(siteIDs)).Error
	if err != nil {
		return fmt.Errorf("reassign defects of user %s to user %s: %w", member.ID, successorID, err)
	}
	return membership.AddSiteMember(tx, s.Clock.Now(), successorID, api.SiteRoleProfessional, siteIDs...)
}

// signOutRemovedMembers ends the members' sessions and tells them why by e-mail.
func (s *Service) signOutRemovedMembers(tx *gorm.DB, companyID uuid.UUID, members ...model.User) error {
	company, err := loadCompany(tx, companyID)
	if err != nil {
		return err
	}
	for _, member := range members {
		if err := auth.RevokeAllSessions(tx, member.ID); err != nil {
			return err
		}
	}
	return notice.Enqueue(tx, s.Clock.Now(), "member_removed", locale.Params{"Company": company.Name}, members...)
}
