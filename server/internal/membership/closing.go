package membership

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// CloseCompany ends all access to a locked company and marks it for the purge job.
// Each of its sites that has a customer stays with that customer.
func CloseCompany(tx *gorm.DB, now time.Time, companyID uuid.UUID) error {
	if err := releaseSites(tx, "company_id", companyID, DetachCompany); err != nil {
		return err
	}
	for _, table := range []string{"invitations", "listings", "orders"} {
		if err := tx.Exec("DELETE FROM "+table+" WHERE company_id = ?", companyID).Error; err != nil {
			return fmt.Errorf("delete %s of company %s: %w", table, companyID, err)
		}
	}
	memberIDs, err := plan.ListMemberIDs(tx, companyID)
	if err != nil {
		return err
	}
	if err := clearCompany(tx, memberIDs...); err != nil {
		return fmt.Errorf("remove members of company %s: %w", companyID, err)
	}
	if err := tx.Exec("UPDATE companies SET deleted_at = ?, listed = false WHERE id = ?", now, companyID).Error; err != nil {
		return fmt.Errorf("mark company %s as deleted: %w", companyID, err)
	}
	return event.PublishToUsers(tx, event.SyncRequired, memberIDs...)
}

// CloseAccount ends all access of a locked user and marks them for the purge job.
// Each of their sites that has a company stays with that company.
func CloseAccount(tx *gorm.DB, now time.Time, user model.User) error {
	if user.CompanyID != nil {
		if err := RemoveCompanyMember(tx, user); err != nil {
			return err
		}
	}
	if err := releaseSites(tx, "owner_id", user.ID, DetachCustomer); err != nil {
		return err
	}
	memberSiteIDs, err := LockSites(tx, "id IN (SELECT site_id FROM site_members WHERE user_id = ?)", user.ID)
	if err != nil {
		return err
	}
	if err := RemoveSiteMember(tx, user.ID, memberSiteIDs...); err != nil {
		return err
	}
	if err := tx.Delete(&model.Order{}, "user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("delete orders of user %s: %w", user.ID, err)
	}
	if err := tx.Model(&model.User{ID: user.ID}).Update("deleted_at", now).Error; err != nil {
		return fmt.Errorf("mark user %s as deleted: %w", user.ID, err)
	}
	return nil
}

// releaseSites detaches a party from the sites that it shares with the other, and closes the rest.
func releaseSites(tx *gorm.DB, partyColumn string, partyID uuid.UUID, detach func(*gorm.DB, ...uuid.UUID) error) error {
	if _, err := LockSites(tx, partyColumn+" = ?", partyID); err != nil {
		return err
	}
	var sites []model.Site
	if err := tx.Select("id", "owner_id", "company_id").Find(&sites, partyColumn+" = ?", partyID).Error; err != nil {
		return fmt.Errorf("load sites with %s %s: %w", partyColumn, partyID, err)
	}
	var sharedIDs, unsharedIDs []uuid.UUID
	for _, site := range sites {
		if site.OwnerID != nil && site.CompanyID != nil {
			sharedIDs = append(sharedIDs, site.ID)
		} else {
			unsharedIDs = append(unsharedIDs, site.ID)
		}
	}
	if err := detach(tx, sharedIDs...); err != nil {
		return err
	}
	return closeSites(tx, unsharedIDs)
}
