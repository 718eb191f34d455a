// Package membership changes who belongs to a company or a site, with everything that follows from
// it: live events, the plan that a site counts against, open defects and pending invitations.
// Its callers own the transaction and decide whether the actor may make the change.
package membership

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/schedule"
)

// LockActor serializes the changes to the actor's company, or to their account when they have none,
// and returns the actor as they are once the lock is held. Two admins therefore cannot remove each other.
func LockActor(tx *gorm.DB, actor model.User) (model.User, error) {
	holderID := plan.GetHolderID(actor)
	if err := plan.LockHolder(tx, holderID); err != nil {
		return model.User{}, err
	}
	var current model.User
	if err := tx.Take(&current, "id = ? AND deleted_at IS NULL", actor.ID).Error; err != nil {
		return model.User{}, fmt.Errorf("reload user %s: %w", actor.ID, err)
	}
	if plan.GetHolderID(current) != holderID {
		return model.User{}, apperror.Conflict("version_conflict")
	}
	return current, nil
}

// LockAdministeredCompany is LockActor for an action of a company admin. It returns the company's id.
func LockAdministeredCompany(tx *gorm.DB, actor model.User) (uuid.UUID, error) {
	current, err := LockActor(tx, actor)
	if err != nil {
		return uuid.Nil, err
	}
	return access.RequireCompanyAdmin(current)
}

// LockSite is access.RequireSite, after which the site's parties and members stay as they are until tx ends.
func LockSite(tx *gorm.DB, actor model.User, siteID uuid.UUID, permission access.Permission) (model.Site, error) {
	if _, err := LockSites(tx, "id = ?", siteID); err != nil {
		return model.Site{}, err
	}
	return access.RequireSite(tx, actor, siteID, permission)
}

// LockSites locks the sites that match the condition and returns their ids.
// Other transactions can still insert rows that refer to them.
func LockSites(tx *gorm.DB, condition string, args ...any) ([]uuid.UUID, error) {
	// An ingest updates sites in no fixed order, so running beside one could deadlock.
	if err := schedule.LockStrikeDeadlines(tx); err != nil {
		return nil, err
	}
	var siteIDs []uuid.UUID
	err := tx.Model(&model.Site{}).Where(condition, args...).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Order("id").Pluck("id", &siteIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock sites where %s: %w", condition, err)
	}
	return siteIDs, nil
}
