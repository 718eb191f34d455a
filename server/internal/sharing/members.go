package sharing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// ListSiteMembers returns everyone who can read a site, each under their highest role.
func (s *Service) ListSiteMembers(ctx context.Context, actor model.User, siteID uuid.UUID, params api.ListSiteMembersParams) (api.SiteMemberPage, error) {
	request, err := page.Parse[uuid.UUID](params.Limit, params.Cursor)
	if err != nil {
		return api.SiteMemberPage{}, err
	}
	db := s.DB.WithContext(ctx)
	roles, err := access.RequireRoles(db, actor, siteID, access.Read)
	if err != nil {
		return api.SiteMemberPage{}, err
	}

	query := db.Table("site_access").
		Select(`DISTINCT ON (users.id) users.id AS user_id, users.display_name, site_access.role,
			companies.name AS company_name, (users.company_id = sites.company_id) IS TRUE AS is_company_member,
			CASE WHEN ? THEN users.email END AS email`, roles.HasPermission(access.Manage)).
		Joins("JOIN sites ON sites.id = site_access.site_id").
		Joins("JOIN users ON users.id = site_access.user_id").
		Joins("LEFT JOIN companies ON companies.id = users.company_id").
		Where("site_access.site_id = ?", siteID).
		Order("users.id, array_position(ARRAY['admin', 'customer', 'professional', 'viewer'], site_access.role)")
	if request.After != nil {
		query = query.Where("users.id > ?", *request.After)
	}
	members := []api.SiteMember{}
	if err := query.Limit(request.QueryLimit()).Find(&members).Error; err != nil {
		return api.SiteMemberPage{}, fmt.Errorf("list members of site %s: %w", siteID, err)
	}
	members, nextCursor := page.Trim(request, members, func(member api.SiteMember) uuid.UUID { return member.UserID })
	return api.SiteMemberPage{Items: members, NextCursor: nextCursor}, nil
}

// RemoveSiteMember ends a professional's or viewer's access to a site. Their work stays.
func (s *Service) RemoveSiteMember(ctx context.Context, actor model.User, siteID, userID uuid.UUID) error {
	permission := access.Manage
	if userID == actor.ID {
		permission = access.Read
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := membership.LockSite(tx, actor, siteID, permission); err != nil {
			return err
		}
		if err := tx.Take(&model.SiteMember{}, "site_id = ? AND user_id = ?", siteID, userID).Error; err != nil {
			return fmt.Errorf("load member %s of site %s: %w", userID, siteID, err)
		}
		return membership.RemoveSiteMember(tx, userID, siteID)
	})
}
