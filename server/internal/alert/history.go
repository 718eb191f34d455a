package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/coverage"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// ListSiteEvents returns a page of a site's timeline, newest first.
func (s *Service) ListSiteEvents(ctx context.Context, actor model.User, siteID uuid.UUID, params api.ListSiteEventsParams) (api.SiteEventPage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := access.RequireSite(db, actor, siteID, access.Read); err != nil {
		return api.SiteEventPage{}, err
	}
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.SiteEventPage{}, err
	}
	query := db.Where("site_id = ?", siteID).Order("occurred_at DESC, id DESC").Limit(request.QueryLimit())
	if key := request.After; key != nil {
		query = query.Where("(occurred_at, id) < (?, ?)", key.Time, key.ID)
	}
	var events []model.SiteEvent
	if err := query.Find(&events).Error; err != nil {
		return api.SiteEventPage{}, fmt.Errorf("list events of site %s: %w", siteID, err)
	}
	events, nextCursor := page.Trim(request, events, func(event model.SiteEvent) page.TimeKey {
		return page.TimeKey{Time: event.OccurredAt, ID: event.ID}
	})
	items := make([]api.SiteEvent, len(events))
	for index, event := range events {
		items[index] = api.SiteEvent{
			ID: event.ID, SiteID: siteID, Kind: event.Kind, OccurredAt: event.OccurredAt,
			IsSimulated: event.IsSimulated, Details: event.Details,
		}
	}
	return api.SiteEventPage{Items: items, NextCursor: nextCursor}, nil
}

type strikeDayKey struct {
	Day         time.Time
	Source      string
	IsSimulated bool
}

// ListStrikeDays returns a page of a site's permanent strike record, newest first.
func (s *Service) ListStrikeDays(ctx context.Context, actor model.User, siteID uuid.UUID, params api.ListStrikeDaysParams) (api.StrikeDayPage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := access.RequireSite(db, actor, siteID, access.Read); err != nil {
		return api.StrikeDayPage{}, err
	}
	request, err := page.Parse[strikeDayKey](params.Limit, params.Cursor)
	if err != nil {
		return api.StrikeDayPage{}, err
	}
	query := db.Where("site_id = ?", siteID).Order("day DESC, source DESC, is_simulated DESC").Limit(request.QueryLimit())
	if key := request.After; key != nil {
		query = query.Where("(day, source, is_simulated) < (?, ?, ?)", key.Day, key.Source, key.IsSimulated)
	}
	var days []model.StrikeDay
	if err := query.Find(&days).Error; err != nil {
		return api.StrikeDayPage{}, fmt.Errorf("list strike days of site %s: %w", siteID, err)
	}
	days, nextCursor := page.Trim(request, days, func(day model.StrikeDay) strikeDayKey {
		return strikeDayKey{Day: day.Day, Source: day.Source, IsSimulated: day.IsSimulated}
	})
	sources, err := coverage.LoadLightningSources(db)
	if err != nil {
		return api.StrikeDayPage{}, err
	}
	labelBySource := map[string]*string{}
	for _, source := range sources {
		labelBySource[source.Name] = &source.Label
	}
	items := make([]api.StrikeDay, len(days))
	for index, day := range days {
		items[index] = api.StrikeDay{
			Day: api.Date{Time: day.Day}, Source: day.Source, SourceLabel: labelBySource[day.Source],
			IsSimulated: day.IsSimulated, StrikeCount: day.StrikeCount, GroundStrikeCount: day.GroundStrikeCount,
			NearestDistanceM: day.NearestDistanceM, PeakCurrentKA: day.PeakCurrentKA,
		}
	}
	return api.StrikeDayPage{Items: items, NextCursor: nextCursor}, nil
}
