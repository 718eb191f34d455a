// Package reportsharing gives users access to a published report.
package reportsharing

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

// ChangedEvent asks the client to fetch one report, and its lists of reports, again.
const ChangedEvent = "report:changed"

// AddRecipients lets the users read a published report, and returns those who could not before.
// It skips deleted accounts. The caller has checked access.CanManageReport.
func AddRecipients(tx *gorm.DB, report model.Report, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	var addedIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO report_recipients (report_id, user_id, published_at)
		SELECT ?, id, ? FROM users WHERE id = ANY(?) AND id <> ? AND deleted_at IS NULL
		ON CONFLICT DO NOTHING RETURNING user_id`,
		report.ID, report.PublishedAt, database.Array(userIDs), report.HolderID).Scan(&addedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("add %d recipients to report %s: %w", len(userIDs), report.ID, err)
	}
	return addedIDs, PublishChange(tx, report.ID)
}

// PublishChange notifies everyone who can read the report at this point of tx.
func PublishChange(tx *gorm.DB, reportID uuid.UUID) error {
	var readers []event.Target
	err := tx.Raw(`
		SELECT DISTINCT users.id AS user_id, report_id AS record_id
		FROM report_grants JOIN users ON grantee_id IN (users.id, users.administered_company_id)
		WHERE report_id = ?`, reportID).Scan(&readers).Error
	if err != nil {
		return fmt.Errorf("list readers of report %s: %w", reportID, err)
	}
	return event.Publish(tx, ChangedEvent, readers)
}
