package company

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/page"
	"fulmara/internal/plan"
)

// ListAssignments returns the ids of the company's sites to which a member is assigned.
func (s *Service) ListAssignments(ctx context.Context, actor model.User, memberID uuid.UUID, params api.ListAssignmentsParams) (api.AssignmentPage, error) {
	companyID, err := access.RequireCompanyAdmin(actor)
	if err != nil {
		return api.AssignmentPage{}, err
	}
	request, err := page.Parse[uuid.UUID](params.Limit, params.Cursor)
	if err != nil {
		return api.AssignmentPage{}, err
	}
	db := s.DB.WithContext(ctx)
	if _, err := loadMember(db, companyID, memberID); err != nil {
		return api.AssignmentPage{}, err
	}

	query := db.Table("site_members").Select("site_id AS id").Joins("JOIN sites ON sites.id = site_id").
		Where("user_id = ? AND role = 'professional' AND company_id = ?", memberID, companyID)
	if request.After != nil {
		query = query.Where("site_id > ?", *request.After)
	}
	sites := []api.RecordReference{}
	if err := query.Order("site_id").Limit(request.QueryLimit()).Find(&sites).Error; err != nil {
		return api.AssignmentPage{}, fmt.Errorf("list assignments of user %s: %w", memberID, err)
	}
	sites, nextCursor := page.Trim(request, sites, func(site api.RecordReference) uuid.UUID { return site.ID })
	return api.AssignmentPage{Items: sites, NextCursor: nextCursor}, nil
}

// ChangeAssignments assigns a member to some of the company's sites and unassigns them from others.
// A read-only site can be assigned, since its technician still receives its alerts.
func (s *Service) ChangeAssignments(ctx context.Context, actor model.User, memberID uuid.UUID, input api.AssignmentChangeInput) error {
	return s.administerMember(ctx, actor, memberID, func(tx *gorm.DB, member model.User) error {
		if err := plan.RequireWritableUser(tx, actor); err != nil {
			return err
		}
		if err := membership.LockCompanySites(tx, *member.CompanyID, slices.Concat(input.AddedSiteIds, input.RemovedSiteIds)); err != nil {
			return err
		}
		if err := membership.RemoveSiteMember(tx, memberID, input.RemovedSiteIds...); err != nil {
			return err
		}
		return membership.AddSiteMember(tx, s.Clock.Now(), memberID, api.SiteRoleProfessional, input.AddedSiteIds...)
	})
}
