package subscription

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

const previewedSiteCount = 10

// PreviewPlanChange returns what would become read-only or unavailable on another plan.
func (s *Service) PreviewPlanChange(ctx context.Context, actor model.User, planID api.PlanID) (api.PlanChangePreview, error) {
	if !access.CanManagePlan(actor) {
		return api.PlanChangePreview{}, apperror.Forbidden("plan_managed_by_admin")
	}
	db, holderID, newPlan := s.DB.WithContext(ctx), plan.GetHolderID(actor), plan.Get(planID)
	currentPlan, err := plan.Load(db, holderID)
	if err != nil {
		return api.PlanChangePreview{}, err
	}
	preview := api.PlanChangePreview{LostFeatures: listLostFeatures(currentPlan, newPlan), ReadOnlyUserNames: []string{}}
	if preview.ReadOnlySiteNames, preview.ReadOnlySiteCount, err = listExcessSites(db, holderID, newPlan); err != nil {
		return api.PlanChangePreview{}, err
	}
	err = db.Scopes(plan.ScopeToSeats(holderID)).Offset(newPlan.MaxUsers).Pluck("display_name", &preview.ReadOnlyUserNames).Error
	if err != nil {
		return api.PlanChangePreview{}, fmt.Errorf("list excess members of holder %s: %w", holderID, err)
	}
	return preview, nil
}

func listExcessSites(db *gorm.DB, holderID uuid.UUID, newPlan api.Plan) (firstNames []string, excessCount int, err error) {
	firstNames = []string{}
	if newPlan.MaxSites == nil {
		return firstNames, 0, nil
	}
	sites := db.Model(&model.Site{}).Where("plan_holder_id = ?", holderID).Session(&gorm.Session{})
	var siteCount int64
	err = errors.Join(
		sites.Count(&siteCount).Error,
		sites.Order("created_at, id").Offset(*newPlan.MaxSites).Limit(previewedSiteCount).Pluck("name", &firstNames).Error,
	)
	if err != nil {
		return nil, 0, fmt.Errorf("list excess sites of holder %s: %w", holderID, err)
	}
	return firstNames, max(0, int(siteCount)-*newPlan.MaxSites), nil
}

func listLostFeatures(currentPlan, newPlan api.Plan) []api.PlanFeature {
	features := []api.PlanFeature{}
	if currentPlan.Alerts && !newPlan.Alerts {
		features = append(features, api.PlanFeatureAlerts)
	}
	if currentPlan.Studies && !newPlan.Studies {
		features = append(features, api.PlanFeatureStudies)
	}
	if currentPlan.Reports && !newPlan.Reports {
		features = append(features, api.PlanFeatureReports)
	}
	if currentPlan.DirectoryListing && !newPlan.DirectoryListing {
		features = append(features, api.PlanFeatureDirectoryListing)
	}
	return features
}
