package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/auth"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/notice"
)

// DeleteAccount ends the actor's sessions and access. PurgeDeleted then removes their data.
func (s *Service) DeleteAccount(ctx context.Context, actor model.User, password string) error {
	if err := s.Passwords.ConfirmPassword(ctx, s.Limiter, actor, password); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := membership.LockActor(tx, actor)
		if err != nil {
			return err
		}
		if err := membership.CloseAccount(tx, s.Clock.Now(), user); err != nil {
			return err
		}
		if err := auth.RevokeAllSessions(tx, user.ID); err != nil {
			return err
		}
		return notice.Enqueue(tx, s.Clock.Now(), "account_deleted", nil, user)
	})
}

// PurgeDeleted removes deleted accounts and companies, and the sites that only they held.
// Foreign keys remove their other rows, and triggers queue the deletion of their files.
func (s *Service) PurgeDeleted(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := purgeSites(db); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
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
		return purgeUnheldReports(tx)
	})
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
