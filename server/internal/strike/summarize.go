package strike

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

const summaryBatchSize = 5000

// Summarizer adds each stored strike, exactly once, to the alert windows, the sites' daily
// summaries and the map. It runs apart from ingest, which would otherwise have to write to every
// site under a storm for every batch.
type Summarizer struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// SummarizeNewEvents processes the events that were stored since its last run.
func (s Summarizer) SummarizeNewEvents(ctx context.Context) error {
	for {
		var eventCount int
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			eventCount, err = summarizeNextEvents(tx)
			return err
		})
		if err != nil || eventCount < summaryBatchSize {
			return err
		}
	}
}

func summarizeNextEvents(tx *gorm.DB) (int, error) {
	var afterID int64
	if err := tx.Raw("SELECT last_event_id FROM strike_summary_cursor FOR UPDATE").Scan(&afterID).Error; err != nil {
		return 0, fmt.Errorf("lock the summary cursor: %w", err)
	}
	var events []*model.WeatherEvent
	if err := tx.Where("id > ?", afterID).Order("id").Limit(summaryBatchSize).Find(&events).Error; err != nil {
		return 0, fmt.Errorf("load weather events after id %d: %w", afterID, err)
	}
	if len(events) == 0 {
		return 0, nil
	}
	eventCount, lastID := len(events), events[len(events)-1].ID

	strikes := slices.DeleteFunc(events, func(event *model.WeatherEvent) bool { return event.Kind != api.WeatherEventKindStrike })
	matches, err := matchSites(tx, strikes)
	if err != nil {
		return 0, err
	}
	if err := updateWindows(tx, matches); err != nil {
		return 0, err
	}
	if err := updateStrikeDays(tx, matches); err != nil {
		return 0, err
	}
	if err := strikestore.UpdateMapCells(tx, afterID, lastID); err != nil {
		return 0, err
	}
	return eventCount, tx.Exec("UPDATE strike_summary_cursor SET last_event_id = ?", lastID).Error
}
