// Package access is the only place that decides who can see and change what.
package access

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

// Permission is an action on a site.
type Permission int

const (
	// Read covers the site, its installations, events, defects and finished inspections.
	Read Permission = iota
	// Edit covers the site and its installations.
	Edit
	// Work covers studies, inspections, fixing defects and writing reports.
	Work
	// Manage covers inviting and removing members, and deleting the site.
	Manage
)

// Roles are all the roles that one user has on one site.
type Roles []api.SiteRole

var rolesByPermission = map[Permission]Roles{
	Read:   {api.SiteRoleAdmin, api.SiteRoleCustomer, api.SiteRoleProfessional, api.SiteRoleViewer},
	Edit:   {api.SiteRoleAdmin, api.SiteRoleCustomer, api.SiteRoleProfessional},
	Work:   {api.SiteRoleAdmin, api.SiteRoleProfessional},
	Manage: {api.SiteRoleAdmin, api.SiteRoleCustomer},
}

// HasPermission reports whether any of the roles grants the permission.
func (r Roles) HasPermission(permission Permission) bool {
	return slices.ContainsFunc(r, func(role api.SiteRole) bool {
		return slices.Contains(rolesByPermission[permission], role)
	})
}

// Highest returns the role under which the user is shown.
func (r Roles) Highest() api.SiteRole {
	return slices.MinFunc(r, func(first, second api.SiteRole) int {
		return slices.Index(rolesByPermission[Read], first) - slices.Index(rolesByPermission[Read], second)
	})
}

// getGranteeIDs returns the ids under which the site_grants view can name the actor.
func getGranteeIDs(actor model.User) []uuid.UUID {
	if actor.Role == api.RoleCompanyAdmin && actor.CompanyID != nil {
		return []uuid.UUID{actor.ID, *actor.CompanyID}
	}
	return []uuid.UUID{actor.ID}
}

// LoadRoles returns the actor's roles on each of the sites. A site without access has no entry.
func LoadRoles(tx *gorm.DB, actor model.User, siteIDs ...uuid.UUID) (map[uuid.UUID]Roles, error) {
	var grants []struct {
		SiteID uuid.UUID
		Role   api.SiteRole
	}
	err := tx.Raw("SELECT site_id, role FROM site_grants WHERE site_id = ANY(?) AND grantee_id IN ?",
		database.Array(siteIDs), getGranteeIDs(actor)).Scan(&grants).Error
	if err != nil {
		return nil, fmt.Errorf("load site roles of user %s: %w", actor.ID, err)
	}
	rolesBySite := make(map[uuid.UUID]Roles, len(grants))
	for _, grant := range grants {
		rolesBySite[grant.SiteID] = append(rolesBySite[grant.SiteID], grant.Role)
	}
	return rolesBySite, nil
}

// RequireRoles returns the actor's roles on the site when they grant the permission. A site that
// the actor cannot read is not found.
func RequireRoles(tx *gorm.DB, actor model.User, siteID uuid.UUID, permission Permission) (Roles, error) {
	rolesBySite, err := LoadRoles(tx, actor, siteID)
	if err != nil {
		return nil, err
	}
	roles, isVisible := rolesBySite[siteID]
	if !isVisible {
		return nil, apperror.NotFound()
	}
	if !roles.HasPermission(permission) {
		return nil, apperror.Forbidden("forbidden")
	}
	return roles, nil
}

// RequireSite is RequireRoles that returns the site.
func RequireSite(tx *gorm.DB, actor model.User, siteID uuid.UUID, permission Permission) (model.Site, error) {
	if _, err := RequireRoles(tx, actor, siteID, permission); err != nil {
		return model.Site{}, err
	}
	var site model.Site
	if err := tx.Take(&site, "id = ?", siteID).Error; err != nil {
		return model.Site{}, fmt.Errorf("load site %s: %w", siteID, err)
	}
	return site, nil
}

// ScopeToSites is a GORM scope that keeps the rows whose siteIDColumn names a site the actor can read.
func ScopeToSites(actor model.User, siteIDColumn string) func(*gorm.DB) *gorm.DB {
	return ScopeToPermission(actor, siteIDColumn, Read)
}

// ScopeToPermission is ScopeToSites for any permission. siteIDColumn must include its table.
func ScopeToPermission(actor model.User, siteIDColumn string, permission Permission) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		// The view has no statistics: without the join, the planner assumes that it yields at most 200 sites.
		return query.Where(siteIDColumn+" IN (SELECT id FROM sites JOIN site_grants ON site_id = id WHERE grantee_id IN ? AND role IN ?)",
			getGranteeIDs(actor), []api.SiteRole(rolesByPermission[permission]))
	}
}

// ScopeToSitesPerRow is ScopeToSites for a query whose other conditions select few rows, or mostly
// readable ones. ScopeToSites may first list all the actor's sites; OFFSET 0 prevents that join.
func ScopeToSitesPerRow(actor model.User, siteIDColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("EXISTS (SELECT FROM site_grants WHERE site_id = "+siteIDColumn+" AND grantee_id IN ? AND role IN ? OFFSET 0)",
			getGranteeIDs(actor), []api.SiteRole(rolesByPermission[Read]))
	}
}

// ListSiteIDs returns, in order, up to limit ids above afterID of the sites that the actor can read.
// Its cost depends on limit and not on the number of sites.
func ListSiteIDs(tx *gorm.DB, actor model.User, afterID uuid.UUID, limit int) ([]uuid.UUID, error) {
	var siteIDs []uuid.UUID
	err := tx.Raw(`
		SELECT DISTINCT granted.site_id
		FROM unnest(?::uuid[]) AS grantee (id), LATERAL (
			SELECT DISTINCT site_id FROM site_grants
			WHERE grantee_id = grantee.id AND site_id > ? ORDER BY site_id LIMIT ?
		) AS granted
		ORDER BY granted.site_id LIMIT ?`,
		database.Array(getGranteeIDs(actor)), afterID, limit, limit).Scan(&siteIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list site ids of user %s: %w", actor.ID, err)
	}
	return siteIDs, nil
}

// RequirePlatformAdmin refuses anyone but a platform admin.
func RequirePlatformAdmin(actor model.User) error {
	if actor.Role != api.RolePlatformAdmin {
		return apperror.Forbidden("forbidden")
	}
	return nil
}
