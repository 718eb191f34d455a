package coverage

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/model"
	"fulmara/internal/optional"
)

// Gap is a period without lightning data.
type Gap struct {
	StartedAt, EndedAt time.Time
}

// ListGaps returns, in order and merged, the parts of [from, to) in which no lightning source
// delivered data for the site. A source counts from its first success, and not during its outages.
// A simulator never counts.
func ListGaps(tx *gorm.DB, site model.Site, from, to time.Time) ([]Gap, error) {
	servicePeriods, err := loadServicePeriods(tx, from, to)
	if err != nil {
		return nil, err
	}
	outages, err := loadPeriods(tx, "feed_gaps", from, to)
	if err != nil {
		return nil, err
	}

	position, hasPosition := site.Position()
	outagesBySource := map[string][]model.FeedPeriod{}
	for _, outage := range outages {
		if outage.Area.Contains(position) {
			outagesBySource[outage.SourceName] = append(outagesBySource[outage.SourceName], outage)
		}
	}
	var coveredPeriods []model.FeedPeriod
	for _, period := range servicePeriods {
		if !hasPosition || !period.Area.Contains(position) {
			continue
		}
		// Strikes are requested and matched only for the sites that have a position at the time.
		if locatedAt := optional.GetOr(site.LocatedAt, site.CreatedAt); locatedAt.After(period.StartedAt) {
			period.StartedAt = locatedAt
		}
		for _, part := range subtractPeriods(period.StartedAt, period.EndedAt, outagesBySource[period.SourceName]) {
			coveredPeriods = append(coveredPeriods, model.FeedPeriod{StartedAt: part.StartedAt, EndedAt: part.EndedAt})
		}
	}
	return subtractPeriods(from, to, coveredPeriods), nil
}

// loadServicePeriods returns the time from the first to the last success of past and present sources.
func loadServicePeriods(tx *gorm.DB, from, to time.Time) ([]model.FeedPeriod, error) {
	periods, err := loadPeriods(tx, "past_feed_periods", from, to)
	if err != nil {
		return nil, err
	}
	sources, err := LoadLightningSources(tx)
	if err != nil {
		return nil, err
	}
	now := tx.NowFunc()
	for _, source := range sources {
		if source.FirstSuccessAt == nil || source.IsSimulated {
			continue
		}
		period := newPeriod(source, *source.FirstSuccessAt, *source.LastSuccessAt)
		if IsLive(source, now) {
			period.EndedAt = now
		}
		periods = append(periods, period)
	}
	return periods, nil
}

func loadPeriods(tx *gorm.DB, table string, from, to time.Time) ([]model.FeedPeriod, error) {
	var periods []model.FeedPeriod
	if err := tx.Table(table).Find(&periods, "ended_at > ? AND started_at < ?", from, to).Error; err != nil {
		return nil, fmt.Errorf("load %s from %s to %s: %w", table, from, to, err)
	}
	return periods, nil
}

func newPeriod(source model.FeedSource, startedAt, endedAt time.Time) model.FeedPeriod {
	return model.FeedPeriod{SourceName: source.Name, Area: source.Area(), StartedAt: startedAt, EndedAt: endedAt}
}

// subtractPeriods returns the parts of [from, to) that are in none of the periods.
func subtractPeriods(from, to time.Time, periods []model.FeedPeriod) []Gap {
	slices.SortFunc(periods, func(first, second model.FeedPeriod) int { return first.StartedAt.Compare(second.StartedAt) })
	var parts []Gap
	for _, period := range periods {
		if !period.StartedAt.Before(to) {
			break
		}
		if period.StartedAt.After(from) {
			parts = append(parts, Gap{StartedAt: from, EndedAt: period.StartedAt})
		}
		if period.EndedAt.After(from) {
			from = period.EndedAt
		}
	}
	if from.Before(to) {
		parts = append(parts, Gap{StartedAt: from, EndedAt: to})
	}
	return parts
}
