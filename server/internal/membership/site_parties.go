package membership

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

// RequireVacancy refuses a second customer or a second company for the site.
func RequireVacancy(site model.Site, kind api.InvitationKind) error {
	if kind == api.InvitationKindSiteCustomer && site.OwnerID != nil {
		return apperror.Conflict("site_has_customer")
	}
	if kind == api.InvitationKindSiteCompany && site.CompanyID != nil {
		return apperror.Conflict("site_has_company")
	}
	return nil
}

// AttachCompany makes the company manage a locked site, which stays on the plan that created it.
func AttachCompany(tx *gorm.DB, site model.Site, companyID uuid.UUID) error {
	return attachParty(tx, site, api.InvitationKindSiteCompany, "company_id", companyID)
}

func attachCustomer(tx *gorm.DB, site model.Site, userID uuid.UUID) error {
	return attachParty(tx, site, api.InvitationKindSiteCustomer, "owner_id", userID)
}

func attachParty(tx *gorm.DB, site model.Site, kind api.InvitationKind, column string, partyID uuid.UUID) error {
	if err := RequireVacancy(site, kind); err != nil {
		return err
	}
	if err := tx.Model(&site).Update(column, partyID).Error; err != nil {
		return fmt.Errorf("set %s of site %s: %w", column, site.ID, err)
	}
	err := tx.Delete(&model.Invitation{}, "site_id = ? AND kind = ? AND accepted_at IS NULL", site.ID, kind).Error
	if err != nil {
		return fmt.Errorf("withdraw %s invitations to site %s: %w", kind, site.ID, err)
	}
	return event.PublishSiteChanges(tx, site.ID)
}

// DetachCompany leaves locked sites to their customers, on the customers' plans.
func DetachCompany(tx *gorm.DB, siteIDs ...uuid.UUID) error {
	return revokeAccess(tx, siteIDs, func() error {
		err := tx.Exec(`
			DELETE FROM site_members USING sites, users
			WHERE sites.id = ANY(?) AND site_members.site_id = sites.id
				AND users.id = site_members.user_id AND users.company_id = sites.company_id`,
			database.Array(siteIDs)).Error
		if err != nil {
			return err
		}
		return changePlanUse(tx, siteIDs, func() error {
			return tx.Exec("UPDATE sites SET company_id = NULL, plan_holder_id = owner_id WHERE id = ANY(?)", database.Array(siteIDs)).Error
		})
	})
}

// DetachCustomer leaves locked sites to their companies, on the companies' plans.
func DetachCustomer(tx *gorm.DB, siteIDs ...uuid.UUID) error {
	return revokeAccess(tx, siteIDs, func() error {
		err := tx.Exec(`
			DELETE FROM site_members USING sites
			WHERE sites.id = ANY(?) AND site_members.site_id = sites.id AND site_members.user_id = sites.owner_id`,
			database.Array(siteIDs)).Error
		if err != nil {
			return err
		}
		return changePlanUse(tx, siteIDs, func() error {
			return tx.Exec("UPDATE sites SET owner_id = NULL, plan_holder_id = company_id WHERE id = ANY(?)", database.Array(siteIDs)).Error
		})
	})
}

// closeSites removes the members of sites whose last party is gone. They remain until the purge job.
func closeSites(tx *gorm.DB, siteIDs []uuid.UUID) error {
	return revokeAccess(tx, siteIDs, func() error {
		if err := tx.Delete(&model.Invitation{}, "site_id = ANY(?)", database.Array(siteIDs)).Error; err != nil {
			return err
		}
		return tx.Delete(&model.SiteMember{}, "site_id = ANY(?)", database.Array(siteIDs)).Error
	})
}

// DeleteSite removes a site and its records. Its published reports remain for their readers.
func DeleteSite(tx *gorm.DB, siteID uuid.UUID) error {
	if _, err := LockSites(tx, "id = ?", siteID); err != nil {
		return err
	}
	if err := event.PublishSiteChanges(tx, siteID); err != nil {
		return err
	}
	deleteRow := func() error { return tx.Delete(&model.Site{}, "id = ?", siteID).Error }
	if err := changePlanUse(tx, []uuid.UUID{siteID}, deleteRow); err != nil {
		return fmt.Errorf("delete site %s: %w", siteID, err)
	}
	return nil
}
