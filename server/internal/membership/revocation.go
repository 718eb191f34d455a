package membership

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/event"
)

// revokeAccess runs change, which takes roles on the sites away. It notifies the previous readers,
// then withdraws the invitations and unassigns the open defects of those who lost the needed role.
func revokeAccess(tx *gorm.DB, siteIDs []uuid.UUID, change func() error) error {
	if err := event.PublishSiteChanges(tx, siteIDs...); err != nil {
		return err
	}
	if err := change(); err != nil {
		return fmt.Errorf("revoke access to %d sites: %w", len(siteIDs), err)
	}

	err := tx.Exec(`
		DELETE FROM invitations
		WHERE site_id = ANY(?) AND accepted_at IS NULL AND NOT EXISTS (
			SELECT FROM site_access
			WHERE site_id = invitations.site_id AND user_id = invitations.inviter_id
				AND role IN ('admin', 'customer')
		)`, database.Array(siteIDs)).Error
	if err != nil {
		return fmt.Errorf("withdraw invitations to %d sites: %w", len(siteIDs), err)
	}

	err = tx.Exec(`
		UPDATE defects SET assignee_id = NULL, version = version + 1
		WHERE site_id = ANY(?) AND state = 'open' AND assignee_id IS NOT NULL AND NOT EXISTS (
			SELECT FROM site_access
			WHERE site_id = defects.site_id AND user_id = defects.assignee_id
				AND role IN ('admin', 'professional')
		)`, database.Array(siteIDs)).Error
	if err != nil {
		return fmt.Errorf("unassign defects of %d sites: %w", len(siteIDs), err)
	}
	return nil
}
