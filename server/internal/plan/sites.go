package plan

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

// LockHolder serializes, until tx ends, the changes to a holder's plan, site count and member count.
func LockHolder(tx *gorm.DB, holderID uuid.UUID) error {
	return database.Lock(tx, "plan:"+holderID.String())
}

// CountRemainingSites returns how many more sites the holder's plan allows; nil when it has no limit.
func CountRemainingSites(tx *gorm.DB, holderID uuid.UUID, plan api.Plan) (*int, error) {
	if plan.MaxSites == nil {
		return nil, nil
	}
	var siteCount int64
	if err := tx.Model(&model.Site{}).Where("plan_holder_id = ?", holderID).Count(&siteCount).Error; err != nil {
		return nil, fmt.Errorf("count sites of holder %s: %w", holderID, err)
	}
	return new(max(0, *plan.MaxSites-int(siteCount))), nil
}

// ReserveSites refuses when the actor's plan has no room for newSiteCount more sites.
// The caller inserts them in the same transaction.
func ReserveSites(tx *gorm.DB, actor model.User, newSiteCount int) error {
	holderID := GetHolderID(actor)
	if err := LockHolder(tx, holderID); err != nil {
		return err
	}
	plan, err := Load(tx, holderID)
	if err != nil {
		return err
	}
	remainingCount, err := CountRemainingSites(tx, holderID, plan)
	if err != nil {
		return err
	}
	if remainingCount != nil && newSiteCount > *remainingCount {
		return newLimitError("sites").With("Count", *plan.MaxSites)
	}
	return RequireWritableUser(tx, actor)
}

// listSiteLimits returns the plans that have a site limit, and their limits in the same order.
func listSiteLimits() (planIDs []string, siteLimits []int) {
	for _, plan := range All {
		if plan.MaxSites != nil {
			planIDs = append(planIDs, string(plan.ID))
			siteLimits = append(siteLimits, *plan.MaxSites)
		}
	}
	return planIDs, siteLimits
}

// ListReadOnlySiteIDs returns all the sites that are beyond the limits of the holders' plans.
func ListReadOnlySiteIDs(tx *gorm.DB, holderIDs []uuid.UUID) ([]uuid.UUID, error) {
	planIDs, siteLimits := listSiteLimits()
	var siteIDs []uuid.UUID
	err := tx.Raw(`
		SELECT excess.id
		FROM plan_holders JOIN unnest(?::text[], ?::int[]) AS limits (plan_id, max_sites) USING (plan_id),
		LATERAL (
			SELECT id FROM sites WHERE plan_holder_id = plan_holders.id ORDER BY created_at, id OFFSET limits.max_sites
		) AS excess
		WHERE plan_holders.id = ANY(?)`,
		database.Array(planIDs), database.Array(siteLimits), database.Array(holderIDs)).Scan(&siteIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list read-only sites of %d holders: %w", len(holderIDs), err)
	}
	return siteIDs, nil
}

// FindReadOnlySites returns which of the sites are newer than the oldest ones that their plan allows.
func FindReadOnlySites(tx *gorm.DB, siteIDs ...uuid.UUID) (map[uuid.UUID]bool, error) {
	planIDs, siteLimits := listSiteLimits()
	var readOnlyIDs []uuid.UUID
	err := tx.Raw(`
		WITH requested AS (SELECT id, plan_holder_id, created_at FROM sites WHERE id = ANY(?)),
		first_excess AS MATERIALIZED (
			SELECT excess.*
			FROM plan_holders
			JOIN unnest(?::text[], ?::int[]) AS limits (plan_id, max_sites) USING (plan_id),
			LATERAL (
				SELECT id, plan_holder_id, created_at FROM sites WHERE plan_holder_id = plan_holders.id
				ORDER BY created_at, id OFFSET limits.max_sites LIMIT 1
			) AS excess
			WHERE plan_holders.id IN (SELECT plan_holder_id FROM requested)
		)
		SELECT requested.id FROM requested JOIN first_excess USING (plan_holder_id)
		WHERE (requested.created_at, requested.id) >= (first_excess.created_at, first_excess.id)`,
		database.Array(siteIDs), database.Array(planIDs), database.Array(siteLimits)).Scan(&readOnlyIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find read-only sites among %d: %w", len(siteIDs), err)
	}
	isReadOnly := make(map[uuid.UUID]bool, len(readOnlyIDs))
	for _, siteID := range readOnlyIDs {
		isReadOnly[siteID] = true
	}
	return isReadOnly, nil
}

// RequireWritableSite refuses a write when a downgrade made the site or the actor read-only.
func RequireWritableSite(tx *gorm.DB, actor model.User, site model.Site) error {
	isReadOnly, err := FindReadOnlySites(tx, site.ID)
	if err != nil {
		return err
	}
	if isReadOnly[site.ID] {
		return newLimitError("read_only_site")
	}
	return RequireWritableUser(tx, actor)
}
