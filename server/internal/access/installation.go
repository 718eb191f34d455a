package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

// RequireInstallation returns the installation and its site when the actor has the permission on that site.
func RequireInstallation(tx *gorm.DB, actor model.User, id uuid.UUID, permission Permission) (model.Installation, model.Site, error) {
	return loadInstallation(tx, actor, id, permission)
}

// LockInstallation is RequireInstallation with the installation's row locked until tx ends.
func LockInstallation(tx *gorm.DB, actor model.User, id uuid.UUID, permission Permission) (model.Installation, model.Site, error) {
	return loadInstallation(tx, actor, id, permission, clause.Locking{Strength: "NO KEY UPDATE"})
}

func loadInstallation(tx *gorm.DB, actor model.User, id uuid.UUID, permission Permission, clauses ...clause.Expression) (model.Installation, model.Site, error) {
	var installation model.Installation
	if err := tx.Clauses(clauses...).Take(&installation, "id = ?", id).Error; err != nil {
		return model.Installation{}, model.Site{}, fmt.Errorf("load installation %s: %w", id, err)
	}
	site, err := RequireSite(tx, actor, installation.SiteID, permission)
	if err != nil {
		return model.Installation{}, model.Site{}, err
	}
	return installation, site, nil
}

// QueryVisibleRecords starts a query on the rows of table that the actor can read, narrowed by the
// optional filters. A filter that names a site or installation that the actor cannot read is not found.
func QueryVisibleRecords(tx *gorm.DB, actor model.User, table string, siteID, installationID *uuid.UUID) (*gorm.DB, error) {
	query := tx.Table(table).Scopes(ScopeToSites(actor, table+".site_id"))
	if siteID != nil {
		if _, err := RequireSite(tx, actor, *siteID, Read); err != nil {
			return nil, err
		}
		query = query.Where(table+".site_id = ?", *siteID)
	}
	if installationID != nil {
		installation, _, err := RequireInstallation(tx, actor, *installationID, Read)
		if err != nil {
			return nil, err
		}
		// The constant site id limits the scope's subquery to one site.
		query = query.Where(table+".installation_id = ? AND "+table+".site_id = ?", installation.ID, installation.SiteID)
	}
	return query, nil
}

// ScopeToVisibleInspections is a GORM scope that hides drafts from all but the professionals of their site.
func ScopeToVisibleInspections(actor model.User) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(`(inspections.state = 'final' OR EXISTS (
			SELECT FROM site_grants WHERE site_id = inspections.site_id AND grantee_id IN ? AND role IN ?))`,
			getGranteeIDs(actor), []api.SiteRole(rolesByPermission[Work]))
	}
}

// QueryWorkers starts a query on the (site_id, user_id) rows of the users who have the Work permission.
func QueryWorkers(tx *gorm.DB) *gorm.DB {
	return tx.Table("site_access").Where("site_access.role IN ?", []api.SiteRole(rolesByPermission[Work]))
}
