package sharing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/apperror"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/ratelimit"
)

// Each appointment e-mails a company that did not ask for it.
var appointmentRule = ratelimit.Rule{Name: "appointment", MaxCount: 60, Window: time.Hour}

// AppointCompany lets a site's customer give it a managing company.
func (s *Service) AppointCompany(ctx context.Context, actor model.User, siteID, companyID uuid.UUID) error {
	if err := s.Limiter.ConsumeAttempt(ctx, appointmentRule, actor.ID.String()); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The company cannot be deleted while this lock is held.
		if err := plan.LockHolder(tx, companyID); err != nil {
			return err
		}
		site, err := membership.LockSite(tx, actor, siteID, access.Manage)
		if err != nil {
			return err
		}
		if !isCustomer(actor, site) {
			return apperror.Forbidden("forbidden")
		}
		if site.CompanyID != nil && *site.CompanyID == companyID {
			return nil
		}
		if err := requireAppointable(tx, actor, companyID); err != nil {
			return err
		}
		if err := plan.RequireWritableSite(tx, actor, site); err != nil {
			return err
		}
		if err := membership.AttachCompany(tx, site, companyID); err != nil {
			return err
		}
		site.CompanyID = &companyID
		return s.notifyOtherParty(tx, actor, site, "appointed")
	})
}

// requireAppointable refuses a company that has not offered its services, since it is not asked:
// it must be listed, or already manage another site of the customer.
func requireAppointable(tx *gorm.DB, customer model.User, companyID uuid.UUID) error {
	if isListed, err := access.IsListedCompany(tx, companyID); err != nil || isListed {
		return err
	}
	if err := tx.Select("id").Take(&model.Site{}, "company_id = ? AND owner_id = ?", companyID, customer.ID).Error; err != nil {
		return fmt.Errorf("find a site of user %s that company %s manages: %w", customer.ID, companyID, err)
	}
	return nil
}

// EndAppointment leaves a site and its history to its customer. Either party can end it.
func (s *Service) EndAppointment(ctx context.Context, actor model.User, siteID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		site, err := membership.LockSite(tx, actor, siteID, access.Manage)
		switch {
		case err != nil:
			return err
		case site.CompanyID == nil:
			return nil
		case site.OwnerID == nil:
			return apperror.Conflict("site_has_no_customer")
		}
		return s.detachCompany(tx, actor, site)
	})
}

func (s *Service) detachCompany(tx *gorm.DB, actor model.User, site model.Site) error {
	noticeName := "company_left"
	if isCustomer(actor, site) {
		noticeName = "appointment_ended"
	}
	if err := s.notifyOtherParty(tx, actor, site, noticeName); err != nil {
		return err
	}
	return membership.DetachCompany(tx, site.ID)
}
