package monitoring

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// stormCheckRank is the sort key of the list, ascending.
type stormCheckRank struct {
	HasNoCounterIncrease bool
	// SortDistanceM is the nearest strike's distance, or more than any alert radius without one.
	SortDistanceM float64
	SiteID        uuid.UUID
}

type stormCheckRow struct {
	Rank              stormCheckRank `gorm:"embedded"`
	SiteName          string
	DueOn             time.Time
	GroundStrikeCount int
	NearestDistanceM  *float64
	IsSimulated       bool
}

// A day in strike_days is local to the site, so it can precede the date of a strike by one.
const stormChecksQuery = `
	SELECT struck.*, strikes.*, coalesce(nearest_distance_m, 1e9) AS sort_distance_m
	FROM (?) AS struck, LATERAL (
		SELECT coalesce(sum(ground_strike_count), 0) AS ground_strike_count,
			min(nearest_distance_m) AS nearest_distance_m,
			coalesce(bool_or(is_simulated), false) AS is_simulated
		FROM strike_days
		WHERE site_id = struck.site_id AND day >= struck.first_strike_at::date - 1
			AND last_ground_strike_at >= struck.first_strike_at
	) AS strikes`

// ListStormChecks ranks the sites that have an uninspected strike. A counter increase shows a direct
// hit, so it comes before any nearby strike.
func (s *Service) ListStormChecks(ctx context.Context, actor model.User, params api.ListStormChecksParams) (api.StormCheckPage, error) {
	request, err := page.Parse[stormCheckRank](params.Limit, params.Cursor)
	if err != nil {
		return api.StormCheckPage{}, err
	}
	db := s.DB.WithContext(ctx)
	struckSites := db.Table("installations").Scopes(access.ScopeToSites(actor, "installations.site_id")).
		Select(`site_id, min(uninspected_strike_at) AS first_strike_at, min(strike_due_on) AS due_on,
			bool_and(NOT EXISTS (
				SELECT FROM counter_increases WHERE installation_id = installations.id AND increased_at >= uninspected_strike_at
			)) AS has_no_counter_increase`).
		Where("uninspected_strike_at IS NOT NULL").Group("site_id")
	query := db.Table("(?) AS checks", db.Raw(stormChecksQuery, struckSites)).
		Select("checks.*, (SELECT name FROM sites WHERE id = site_id) AS site_name")
	if after := request.After; after != nil {
		query = query.Where("(has_no_counter_increase, sort_distance_m, site_id) > (?, ?, ?)", after.HasNoCounterIncrease, after.SortDistanceM, after.SiteID)
	}
	var rows []stormCheckRow
	if err := query.Order("has_no_counter_increase, sort_distance_m, site_id").Limit(request.QueryLimit()).Scan(&rows).Error; err != nil {
		return api.StormCheckPage{}, fmt.Errorf("list storm checks of user %s: %w", actor.ID, err)
	}

	rows, nextCursor := page.Trim(request, rows, func(row stormCheckRow) stormCheckRank { return row.Rank })
	checks := make([]api.StormCheck, len(rows))
	for index, row := range rows {
		checks[index] = api.StormCheck{
			SiteID: row.Rank.SiteID, SiteName: row.SiteName, DueOn: api.Date{Time: row.DueOn},
			HasCounterIncrease: !row.Rank.HasNoCounterIncrease,
			GroundStrikeCount:  row.GroundStrikeCount, NearestDistanceM: row.NearestDistanceM, IsSimulated: row.IsSimulated,
		}
	}
	return api.StormCheckPage{Items: checks, NextCursor: nextCursor}, nil
}
