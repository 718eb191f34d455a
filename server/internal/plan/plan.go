// Package plan defines the five subscription plans and enforces their limits.
package plan

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
)

// All lists the plans from the smallest to the largest.
var All = []api.Plan{
	{ID: api.PlanIDFree, MaxSites: new(1), MaxUsers: 1},
	{ID: api.PlanIDCustomer, MaxSites: new(10), MaxUsers: 1, Alerts: true},
	{ID: api.PlanIDProSolo, MaxSites: new(50), MaxUsers: 1, Alerts: true, Studies: true, Reports: true, DirectoryListing: true},
	{ID: api.PlanIDProTeam, MaxSites: new(500), MaxUsers: 10, Alerts: true, Studies: true, Reports: true, DirectoryListing: true},
	{ID: api.PlanIDEnterprise, MaxUsers: 100, Alerts: true, Studies: true, Reports: true, DirectoryListing: true},
}

// Feature is something that only the professional plans include.
type Feature string

// The features.
const (
	Studies          Feature = "studies"
	Reports          Feature = "reports"
	DirectoryListing Feature = "directory_listing"
)

// Get returns the plan with the id, which the contract and the schema restrict to those of All.
func Get(id api.PlanID) api.Plan {
	return All[slices.IndexFunc(All, func(plan api.Plan) bool { return plan.ID == id })]
}

// ListIDs returns the ids of the plans for which isIncluded is true.
func ListIDs(isIncluded func(api.Plan) bool) []string {
	var planIDs []string
	for _, plan := range All {
		if isIncluded(plan) {
			planIDs = append(planIDs, string(plan.ID))
		}
	}
	return planIDs
}

// GetHolderID returns who holds the user's plan: their company, or else the user.
func GetHolderID(user model.User) uuid.UUID {
	if user.CompanyID != nil {
		return *user.CompanyID
	}
	return user.ID
}

// Load returns the plan of a user or company.
func Load(tx *gorm.DB, holderID uuid.UUID) (api.Plan, error) {
	var holder struct{ PlanID api.PlanID }
	if err := tx.Table("plan_holders").Select("plan_id").Take(&holder, "id = ?", holderID).Error; err != nil {
		return api.Plan{}, fmt.Errorf("load plan of holder %s: %w", holderID, err)
	}
	return Get(holder.PlanID), nil
}

// RequireFeature refuses an actor who is not a writable professional on a plan with the feature.
func RequireFeature(tx *gorm.DB, actor model.User, feature Feature) error {
	plan, err := Load(tx, GetHolderID(actor))
	if err != nil {
		return err
	}
	isIncluded := map[Feature]bool{Studies: plan.Studies, Reports: plan.Reports, DirectoryListing: plan.DirectoryListing}
	if !isIncluded[feature] {
		return newLimitError(string(feature))
	}
	if !actor.IsProfessional() {
		return apperror.Forbidden("professional_required")
	}
	return RequireWritableUser(tx, actor)
}

func newLimitError(reason string) *apperror.Error {
	return apperror.Forbidden("plan_limit").WithMessage("plan_limit_" + reason)
}
