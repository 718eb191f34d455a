// Package strike ingests weather events, matches them with sites and summarizes them.
package strike

import (
	"context"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

// Batch is a delivery from one source. Without events it is a heartbeat.
type Batch struct {
	Source      string
	IsSimulated bool
	Events      []api.WeatherEventInput
}

// Matcher returns the strikes near each site. It may leave out a site that they cannot change.
type Matcher func(tx *gorm.DB, strikes []*model.WeatherEvent) (Matches, error)

// Ingester is the way in for the events of every source.
type Ingester struct {
	db    *gorm.DB
	clock clock.Clock
	// Batches wait here before they wait for the alerting lock. There, each would hold a pooled
	// connection, and a backlog would leave none for requests and live alerts.
	transactionSemaphore *semaphore.Weighted
	// Matcher is exported so that the benchmark can compare designs with the same writes.
	Matcher Matcher
}

// NewIngester returns an Ingester.
func NewIngester(db *gorm.DB, clock clock.Clock) Ingester {
	return Ingester{db: db, clock: clock, transactionSemaphore: semaphore.NewWeighted(1), Matcher: matchChangeableSites}
}

// IngestBatch stores the batch's new events and creates their alerts and deadlines, in one
// transaction. The result is the same as for its events sent one by one in time order.
func (i Ingester) IngestBatch(ctx context.Context, batch Batch) (api.IngestResult, error) {
	filter := newEventFilter(batch.Source, batch.IsSimulated, i.clock.Now())
	for index, input := range batch.Events {
		filter.addInput(index, input)
	}
	return i.storeEvents(ctx, filter)
}

func (i Ingester) storeEvents(ctx context.Context, filter *eventFilter) (api.IngestResult, error) {
	result := filter.result
	slices.SortStableFunc(filter.events, func(first, second *model.WeatherEvent) int { return first.Time.Compare(second.Time) })
	if err := i.transactionSemaphore.Acquire(ctx, 1); err != nil {
		return result, fmt.Errorf("wait to ingest %d events of source %q: %w", len(filter.events), filter.source, err)
	}
	defer i.transactionSemaphore.Release(1)
	err := i.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := alerting.Lock(tx); err != nil {
			return err
		}
		now := i.clock.Now()
		if filter.isSourceWorking() {
			if err := recordSourceSuccess(tx, filter.source, now); err != nil {
				return err
			}
		}
		newEvents, err := strikestore.InsertEvents(tx, filter.source, filter.events)
		if err != nil {
			return err
		}
		result.StoredCount = len(newEvents)
		result.DuplicateCount += len(filter.events) - len(newEvents)
		return i.applyEvents(tx, now, newEvents)
	})
	return result, err
}

func (i Ingester) applyEvents(tx *gorm.DB, now time.Time, events []*model.WeatherEvent) error {
	if len(events) == 0 {
		return nil
	}
	var strikes, stormReports []*model.WeatherEvent
	for _, event := range events {
		if event.Kind == api.WeatherEventKindStrike {
			strikes = append(strikes, event)
		} else {
			stormReports = append(stormReports, event)
		}
	}
	matches, err := i.Matcher(tx, strikes)
	if err != nil {
		return err
	}
	if err := applyStrikes(tx, now, matches); err != nil {
		return err
	}
	return applyStormReports(tx, now, stormReports)
}
