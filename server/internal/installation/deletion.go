package installation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/apperror"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

// DeleteInstallation removes an installation with its inspections and defects.
func (s *Service) DeleteInstallation(ctx context.Context, actor model.User, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		installation, site, err := access.LockInstallation(tx, actor, id, access.Edit)
		if err != nil {
			return err
		}
		if err := requireDeletableHistory(tx, actor, id, site); err != nil {
			return err
		}
		if err := requireNoHiddenDraft(tx, actor, id); err != nil {
			return err
		}
		if err := tx.Delete(&installation).Error; err != nil {
			return fmt.Errorf("delete installation %s: %w", id, err)
		}
		return event.PublishSiteChanges(tx, site.ID)
	})
}

// requireDeletableHistory gives final inspections the protection that their site has: it takes the
// Manage permission to remove them, and neither the customer nor the company can take them from the other.
func requireDeletableHistory(tx *gorm.DB, actor model.User, installationID uuid.UUID, site model.Site) error {
	var finalCount int64
	if err := queryFinalInspections(tx, installationID).Count(&finalCount).Error; err != nil {
		return fmt.Errorf("count final inspections of installation %s: %w", installationID, err)
	}
	if finalCount == 0 {
		return nil
	}
	if site.OwnerID != nil && site.CompanyID != nil {
		return apperror.Conflict("installation_history_shared")
	}
	_, err := access.RequireSite(tx, actor, site.ID, access.Manage)
	return err
}

// requireNoHiddenDraft keeps a customer, who cannot see drafts, from deleting a professional's readings.
func requireNoHiddenDraft(tx *gorm.DB, actor model.User, installationID uuid.UUID) error {
	inspections := tx.Model(&model.Inspection{}).Where("installation_id = ?", installationID).Session(&gorm.Session{})
	var hiddenCount int64
	err := inspections.Where("id NOT IN (?)", inspections.Select("id").Scopes(access.ScopeToVisibleInspections(actor))).Count(&hiddenCount).Error
	if err != nil {
		return fmt.Errorf("count hidden drafts of installation %s: %w", installationID, err)
	}
	if hiddenCount > 0 {
		return apperror.Conflict("installation_has_draft")
	}
	return nil
}
