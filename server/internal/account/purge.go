package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/inbox"
	"fulmara/internal/membership"
)

// PurgeDeleted removes deleted accounts and companies, and the sites that only they held.
// Foreign keys remove their other rows, and triggers queue the deletion of their files.
func (s *Service) PurgeDeleted(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := purgeSites(db); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		conversationIDs, err := lockConversationsOfDeletedSenders(tx)
		if err != nil {
			return err
		}
		var purgedCount int64
		for _, table := range []string{"users", "companies"} {
			// A party that was deleted after purgeSites read its list waits for the next run.
			deletion := tx.Exec("DELETE FROM " + table + ` AS party
				WHERE deleted_at IS NOT NULL AND NOT EXISTS (SELECT FROM sites WHERE plan_holder_id = party.id)`)
			if deletion.Error != nil {
				return fmt.Errorf("purge %s: %w", table, deletion.Error)
			}
			purgedCount += deletion.RowsAffected
		}
		if purgedCount == 0 {
			return nil
		}
		if err := inbox.RecountUnreadMessages(tx.Where("conversation_id = ANY(?)", database.Array(conversationIDs))); err != nil {
			return err
		}
		return purgeUnheldReports(tx)
	})
}

func lockConversationsOfDeletedSenders(tx *gorm.DB) ([]uuid.UUID, error) {
	var conversationIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM conversations WHERE id IN (
			SELECT conversation_id FROM messages JOIN users ON users.id = sender_id WHERE deleted_at IS NOT NULL
		) ORDER BY id FOR NO KEY UPDATE`).Scan(&conversationIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock conversations with messages of deleted users: %w", err)
	}
	return conversationIDs, nil
}

// purgeSites uses one transaction for each site, so that years of history never hold locks for long.
func purgeSites(db *gorm.DB) error {
	var siteIDs []uuid.UUID
	err := db.Raw(`SELECT id FROM sites WHERE plan_holder_id IN (
		SELECT id FROM users WHERE deleted_at IS NOT NULL
		UNION ALL SELECT id FROM companies WHERE deleted_at IS NOT NULL
	)`).Scan(&siteIDs).Error
	if err != nil {
		return fmt.Errorf("list sites of deleted users and companies: %w", err)
	}
	for _, siteID := range siteIDs {
		if err := db.Transaction(func(tx *gorm.DB) error { return membership.DeleteSite(tx, siteID) }); err != nil {
			return err
		}
	}
	return nil
}

// purgeUnheldReports removes the reports that nobody can read any more.
func purgeUnheldReports(tx *gorm.DB) error {
	err := tx.Exec(`DELETE FROM reports WHERE company_id IS NULL
		AND NOT EXISTS (SELECT FROM users WHERE id = reports.holder_id)
		AND NOT EXISTS (SELECT FROM report_recipients WHERE report_id = reports.id)`).Error
	if err != nil {
		return fmt.Errorf("purge reports without a holder or recipient: %w", err)
	}
	return nil
}
