package monitoring

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/provider"
)

const recentGapCount = 10

// GetSourceHealth returns the state, last failure and recent gaps of every source.
func (s *Service) GetSourceHealth(ctx context.Context) (api.SourceHealthReport, error) {
	db := s.DB.WithContext(ctx)
	sources, err := loadSources(db)
	if err != nil {
		return api.SourceHealthReport{}, err
	}
	report := api.SourceHealthReport{Sources: make([]api.SourceHealth, len(sources))}
	for index, source := range sources {
		gaps := []api.FeedGap{}
		err := db.Table("feed_gaps").Order("ended_at DESC").Limit(recentGapCount).Find(&gaps, "source_name = ?", source.Name).Error
		if err != nil {
			return api.SourceHealthReport{}, fmt.Errorf("list gaps of source %q: %w", source.Name, err)
		}
		report.Sources[index] = api.SourceHealth{
			Source: convertSource(source, s.Clock.Now()), ExpectedIntervalS: source.ExpectedIntervalS,
			FailureReason: source.FailureReason, FailedAt: source.FailedAt, RecentGaps: gaps,
		}
	}
	return report, nil
}

// recordFailure stores the reason of fetchError for the back office, and returns it for the log.
func (s *Service) recordFailure(db *gorm.DB, source model.FeedSource, fetchError error) error {
	err := db.Model(&source).Updates(map[string]any{"failure_reason": provider.ClassifyFailure(fetchError), "failed_at": s.Clock.Now()}).Error
	return errors.Join(fmt.Errorf("poll source %q: %w", source.Name, fetchError), err)
}

// computeDataAge counts from the source's configuration until it has a success.
func computeDataAge(source model.FeedSource, now time.Time) time.Duration {
	return now.Sub(optional.GetOr(source.LastSuccessAt, source.CreatedAt))
}
