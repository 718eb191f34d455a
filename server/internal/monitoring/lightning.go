package monitoring

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/coverage"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/provider"
)

const (
	// A poll starts this long before the cursor, because a source publishes some strikes late.
	pollOverlap = 5 * time.Minute
	// The strikes that a poll has received wait at most this long for its other queries.
	pollTimeout = 45 * time.Second
)

// PollLightning ingests the source's strikes since its cursor, unless some instance did so within
// its poll interval. The cursor advances only after a complete poll.
func (s *Service) PollLightning(ctx context.Context, client provider.LightningSource) error {
	db, description, pollTime := s.DB.WithContext(ctx), client.Description(), s.Clock.Now()
	source, err := loadSource(db, description.Name)
	if err != nil {
		return err
	}
	if source.NextPollAt != nil && source.NextPollAt.After(pollTime) {
		return nil
	}
	if err := db.Model(&source).Update("next_poll_at", pollTime.Add(description.PollInterval)).Error; err != nil {
		return fmt.Errorf("schedule the next poll of source %q: %w", source.Name, err)
	}
	if err := s.ingestStrikes(ctx, client, source, optional.GetOr(source.LastSuccessAt, pollTime).Add(-pollOverlap)); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := coverage.RecordGap(tx, source, s.Clock.Now().Add(-client.History())); err != nil {
			return err
		}
		return coverage.RecordSuccess(tx, source, pollTime)
	})
}

func (s *Service) ingestStrikes(ctx context.Context, client provider.LightningSource, source model.FeedSource, startTime time.Time) error {
	db := s.DB.WithContext(ctx)
	siteAreas, err := listSiteAreas(db, source.Area())
	if err != nil {
		return err
	}
	fetchContext, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	strikes, fetchError := client.FetchStrikes(fetchContext, siteAreas, startTime)

	// The strikes of an incomplete poll still alert their sites.
	if len(strikes) > 0 {
		result, err := s.IngestEvents(ctx, source.Name, source.IsSimulated, strikes)
		if err != nil {
			return err
		}
		if len(result.RejectedEvents) > 0 {
			s.Logger.WarnContext(ctx, "polled records were rejected",
				"source", source.Name, "rejected_count", len(result.RejectedEvents), "first_reason", result.RejectedEvents[0].Reason)
		}
		if fetchError == nil && len(result.RejectedEvents) == len(strikes) {
			fetchError = fmt.Errorf("%w: all %d records were rejected: %s", provider.ErrMalformed, len(strikes), result.RejectedEvents[0].Reason)
		}
	}
	if fetchError != nil {
		return s.recordFailure(db, source, fetchError)
	}
	return nil
}
