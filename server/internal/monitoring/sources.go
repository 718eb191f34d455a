package monitoring

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/config"
	"fulmara/internal/coverage"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/provider"
	"fulmara/internal/textfold"
)

// A polled source is down after this long without a success.
const (
	lightningExpectedInterval = 5 * time.Minute
	forecastExpectedInterval  = 3 * time.Hour
)

// RegisterSources makes the stored sources equal to the configured ones. A source whose area has
// changed starts anew, so that the added part does not appear monitored in the past.
func (s *Service) RegisterSources(polledSources provider.Sources, ingestSources config.IngestSources) error {
	sourceByName := map[string]model.FeedSource{}
	for _, source := range buildSources(polledSources, ingestSources) {
		if _, isDuplicate := sourceByName[source.Name]; isDuplicate {
			return fmt.Errorf("INGEST_SOURCES: the name %q belongs to another source", source.Name)
		}
		sourceByName[source.Name] = source
	}
	return s.DB.Transaction(func(tx *gorm.DB) error {
		if err := database.Lock(tx, "feed_sources"); err != nil {
			return err
		}
		if err := removeReplacedSources(tx, sourceByName); err != nil {
			return err
		}
		upsert := clause.OnConflict{
			Columns: []clause.Column{{Name: "name"}},
			DoUpdates: clause.AssignmentColumns([]string{
				"label", "attribution", "attribution_url", "is_polled", "is_simulated", "accuracy_m", "expected_interval_s",
			}),
		}
		for _, source := range sourceByName {
			if err := tx.Clauses(upsert).Create(&source).Error; err != nil {
				return fmt.Errorf("register source %q: %w", source.Name, err)
			}
		}
		return nil
	})
}

func removeReplacedSources(tx *gorm.DB, sourceByName map[string]model.FeedSource) error {
	storedSources, err := loadSources(tx)
	if err != nil {
		return err
	}
	for _, stored := range storedSources {
		if configured := sourceByName[stored.Name]; configured.Kind == stored.Kind && configured.Area() == stored.Area() {
			continue
		}
		if err := coverage.RemoveSource(tx, stored); err != nil {
			return err
		}
	}
	return nil
}

func buildSources(polledSources provider.Sources, ingestSources config.IngestSources) []model.FeedSource {
	var sources []model.FeedSource
	for _, source := range polledSources.Lightning {
		sources = append(sources, buildSource(source.Description(), api.SourceKindLightning, lightningExpectedInterval))
	}
	if polledSources.Forecast != nil {
		sources = append(sources, buildSource(polledSources.Forecast.Description(), api.SourceKindForecast, forecastExpectedInterval))
	}
	for _, source := range ingestSources {
		description := provider.Description{
			Name: source.Name, Label: cmp.Or(source.Label, source.Name), Area: source.Area, AccuracyM: source.AccuracyM,
			Attribution: source.Attribution, AttributionURL: source.AttributionURL,
		}
		sources = append(sources, buildSource(description, api.SourceKindLightning, time.Duration(source.ExpectedIntervalS)*time.Second))
	}
	return sources
}

func buildSource(description provider.Description, kind api.SourceKind, expectedInterval time.Duration) model.FeedSource {
	area := description.Area
	return model.FeedSource{
		Name: description.Name, Kind: kind, Label: description.Label,
		Attribution: description.Attribution, AttributionURL: description.AttributionURL,
		IsPolled: description.PollInterval > 0, IsSimulated: description.IsSimulated,
		South: area.South, West: area.West, North: area.North, East: area.East,
		AccuracyM: description.AccuracyM, ExpectedIntervalS: int(expectedInterval.Seconds()),
	}
}

// GetSources returns every source with its credit.
func (s *Service) GetSources(ctx context.Context) (api.MonitoringSources, error) {
	sources, err := loadSources(s.DB.WithContext(ctx))
	if err != nil {
		return api.MonitoringSources{}, err
	}
	result := api.MonitoringSources{Sources: make([]api.MonitoringSource, len(sources))}
	for index, source := range sources {
		result.Sources[index] = convertSource(source, s.Clock.Now())
	}
	return result, nil
}

// loadSources returns the lightning sources first.
func loadSources(tx *gorm.DB) ([]model.FeedSource, error) {
	var sources []model.FeedSource
	if err := tx.Order("kind <> 'lightning', name").Find(&sources).Error; err != nil {
		return nil, fmt.Errorf("load sources: %w", err)
	}
	return sources, nil
}

func loadSource(tx *gorm.DB, name string) (model.FeedSource, error) {
	var source model.FeedSource
	if err := tx.Take(&source, "name = ?", name).Error; err != nil {
		return model.FeedSource{}, fmt.Errorf("load source %q: %w", name, err)
	}
	return source, nil
}

func convertSource(source model.FeedSource, now time.Time) api.MonitoringSource {
	return api.MonitoringSource{
		Name: source.Name, Label: source.Label, Kind: source.Kind, IsSimulated: source.IsSimulated, AccuracyM: source.AccuracyM,
		IsLive: coverage.IsLive(source, now), LastSuccessAt: source.LastSuccessAt,
		Attribution: textfold.TrimOptional(&source.Attribution), AttributionURL: textfold.TrimOptional(&source.AttributionURL),
	}
}
