package event

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
)

// Events that belong to no single feature.
const (
	// SiteChanged asks the client to fetch one site and its records again.
	SiteChanged = "site:changed"
	// UserChanged asks the client to fetch its user again.
	UserChanged = "user:changed"
	// SyncRequired asks the client to fetch everything again, as it does on connect.
	SyncRequired = "sync:required"
	// SessionsRevoked stays on the server, which disconnects the sockets of ended sessions.
	SessionsRevoked = "sessions:revoked"
)

// Past this many changed sites, one full refresh costs a client less than a request for each.
const maxSiteChangesPerUser = 20

// PublishSiteChanges notifies everyone who can read the sites at this point of tx.
// Call it after granting access, and before removing it.
func PublishSiteChanges(tx *gorm.DB, siteIDs ...uuid.UUID) error {
	if len(siteIDs) == 0 {
		return nil
	}
	var readers []Target
	err := tx.Raw("SELECT DISTINCT user_id, site_id AS record_id FROM site_access WHERE site_id = ANY(?)",
		database.Array(siteIDs)).Scan(&readers).Error
	if err != nil {
		return fmt.Errorf("list readers of %d sites: %w", len(siteIDs), err)
	}
	return PublishSiteChangesToReaders(tx, readers)
}

// PublishSiteChangesToReaders is PublishSiteChanges for a caller that has already listed the
// readers. Each target names a user and a site.
func PublishSiteChangesToReaders(tx *gorm.DB, readers []Target) error {
	targetsByUser := map[uuid.UUID][]Target{}
	for _, reader := range readers {
		targetsByUser[reader.UserID] = append(targetsByUser[reader.UserID], reader)
	}
	var siteTargets []Target
	var syncUserIDs []uuid.UUID
	for userID, targets := range targetsByUser {
		if len(targets) > maxSiteChangesPerUser {
			syncUserIDs = append(syncUserIDs, userID)
		} else {
			siteTargets = append(siteTargets, targets...)
		}
	}
	if err := Publish(tx, SiteChanged, siteTargets); err != nil {
		return err
	}
	return PublishToUsers(tx, SyncRequired, syncUserIDs...)
}

// PublishToUsers sends an event that concerns each user's own account.
func PublishToUsers(tx *gorm.DB, name string, userIDs ...uuid.UUID) error {
	targets := make([]Target, len(userIDs))
	for index, userID := range userIDs {
		targets[index] = Target{UserID: userID, RecordID: userID}
	}
	return Publish(tx, name, targets)
}
