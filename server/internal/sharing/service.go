// Package sharing manages who works on a site: its members, its company, and the site's deletion.
package sharing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/clock"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
)

// Service manages the parties and members of sites.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Limiter ratelimit.Limiter
}

// DeleteSite removes a site that has one party. When it has two, the other party keeps it whole.
func (s *Service) DeleteSite(ctx context.Context, actor model.User, siteID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		site, err := membership.LockSite(tx, actor, siteID, access.Manage)
		switch {
		case err != nil:
			return err
		case site.OwnerID == nil || site.CompanyID == nil:
			return membership.DeleteSite(tx, siteID)
		case *site.OwnerID != actor.ID:
			return s.detachCompany(tx, actor, site)
		}
		if err := s.notifyOtherParty(tx, actor, site, "customer_left"); err != nil {
			return err
		}
		return membership.DetachCustomer(tx, siteID)
	})
}

func isCustomer(actor model.User, site model.Site) bool {
	return site.OwnerID != nil && *site.OwnerID == actor.ID
}
