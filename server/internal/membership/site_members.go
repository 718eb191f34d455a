package membership

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

// LockCompanySites locks the sites. Unless the company manages every one of them, they are not found.
func LockCompanySites(tx *gorm.DB, companyID uuid.UUID, siteIDs []uuid.UUID) error {
	managedIDs, err := LockSites(tx, "company_id = ? AND id = ANY(?)", companyID, database.Array(siteIDs))
	if err != nil {
		return err
	}
	distinctIDs := make(map[uuid.UUID]bool, len(siteIDs))
	for _, siteID := range siteIDs {
		distinctIDs[siteID] = true
	}
	if len(managedIDs) != len(distinctIDs) {
		return apperror.NotFound()
	}
	return nil
}

// AddSiteMember makes the user a professional or a viewer of the sites. A professional stays one.
func AddSiteMember(tx *gorm.DB, now time.Time, userID uuid.UUID, role api.SiteRole, siteIDs ...uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO site_members (site_id, user_id, role, created_at)
		SELECT id, ?, ?, ? FROM sites WHERE id = ANY(?)
		ON CONFLICT (site_id, user_id) DO UPDATE SET role = excluded.role WHERE site_members.role = 'viewer'`,
		userID, role, now, database.Array(siteIDs)).Error
	if err != nil {
		return fmt.Errorf("add user %s to %d sites: %w", userID, len(siteIDs), err)
	}
	return event.PublishSiteChanges(tx, siteIDs...)
}

// RemoveSiteMember ends the user's professional or viewer role on the sites.
func RemoveSiteMember(tx *gorm.DB, userID uuid.UUID, siteIDs ...uuid.UUID) error {
	return revokeAccess(tx, siteIDs, func() error {
		return tx.Delete(&model.SiteMember{}, "user_id = ? AND site_id = ANY(?)", userID, database.Array(siteIDs)).Error
	})
}
