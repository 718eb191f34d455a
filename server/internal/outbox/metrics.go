package outbox

import (
	"context"
	"fmt"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"fulmara/internal/clock"
)

const collectTimeout = 2 * time.Second

var (
	entryCountDescription = prometheus.NewDesc("fulmara_outbox_entries",
		"Undelivered e-mails and notifications: pending, retrying after an error, or failed permanently.", []string{"state"}, nil)
	oldestAgeDescription = prometheus.NewDesc("fulmara_outbox_oldest_age_seconds",
		"Age of the oldest pending or retrying entry.", nil, nil)
)

// Collector reports the depth of the outbox, which is the same on every instance.
type Collector struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Describe implements prometheus.Collector.
func (Collector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- entryCountDescription
	descriptions <- oldestAgeDescription
}

// Collect implements prometheus.Collector.
func (c Collector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), collectTimeout)
	defer cancel()
	var depth struct{ PendingCount, RetryingCount, FailedCount, OldestAgeS float64 }
	err := c.DB.WithContext(ctx).Raw(`
		SELECT count(*) FILTER (WHERE last_error IS NULL) AS pending_count,
			count(last_error) FILTER (WHERE failed_at IS NULL) AS retrying_count,
			count(failed_at) AS failed_count,
			coalesce(date_part('epoch', ?::timestamptz - min(created_at) FILTER (WHERE failed_at IS NULL)), 0) AS oldest_age_s
		FROM outbox_entries`, c.Clock.Now()).Scan(&depth).Error
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(entryCountDescription, fmt.Errorf("count outbox entries: %w", err))
		return
	}
	metrics <- prometheus.MustNewConstMetric(entryCountDescription, prometheus.GaugeValue, depth.PendingCount, "pending")
	metrics <- prometheus.MustNewConstMetric(entryCountDescription, prometheus.GaugeValue, depth.RetryingCount, "retrying")
	metrics <- prometheus.MustNewConstMetric(entryCountDescription, prometheus.GaugeValue, depth.FailedCount, "failed")
	metrics <- prometheus.MustNewConstMetric(oldestAgeDescription, prometheus.GaugeValue, depth.OldestAgeS)
}
