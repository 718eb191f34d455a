package sitewrite

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// NewSite returns an empty site that belongs to the actor's company, or else to the actor.
func NewSite(actor model.User, id uuid.UUID) model.Site {
	site := model.Site{
		ID:            id,
		CompanyID:     actor.CompanyID,
		PlanHolderID:  plan.GetHolderID(actor),
		AlertRadiusKm: model.DefaultAlertRadiusKm,
		Version:       1,
	}
	if actor.CompanyID == nil {
		site.OwnerID = &actor.ID
	}
	return site
}

// InsertSites adds the sites to the actor's plan. A technician is assigned to the sites they create.
func InsertSites(tx *gorm.DB, actor model.User, sites ...model.Site) error {
	if err := plan.ReserveSites(tx, actor, len(sites)); err != nil {
		return err
	}
	if err := tx.Create(&sites).Error; err != nil {
		return fmt.Errorf("insert %d sites of user %s: %w", len(sites), actor.ID, err)
	}
	if actor.Role != api.RoleTechnician {
		return nil
	}
	assignments := make([]model.SiteMember, len(sites))
	for index, site := range sites {
		assignments[index] = model.SiteMember{SiteID: site.ID, UserID: actor.ID, Role: api.SiteRoleProfessional}
	}
	if err := tx.Create(&assignments).Error; err != nil {
		return fmt.Errorf("assign %d sites to their creator %s: %w", len(sites), actor.ID, err)
	}
	return nil
}
