package monitoring

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"
)

const metricTimeout = 2 * time.Second

// RegisterMetrics adds the age of each registered source's data.
func (s *Service) RegisterMetrics(registerer prometheus.Registerer) error {
	sources, err := loadSources(s.DB)
	if err != nil {
		return err
	}
	for _, source := range sources {
		gauge := prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name:        "fulmara_feed_age_seconds",
			Help:        "Time since a source last delivered data. NaN while the database cannot be read.",
			ConstLabels: prometheus.Labels{"source": source.Name, "kind": string(source.Kind)},
		}, func() float64 { return s.readDataAgeS(source.Name) })
		if err := registerer.Register(gauge); err != nil {
			return fmt.Errorf("register metric of source %q: %w", source.Name, err)
		}
	}
	return nil
}

// readDataAgeS reads the database, because any instance can have received the data.
func (s *Service) readDataAgeS(sourceName string) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), metricTimeout)
	defer cancel()
	source, err := loadSource(s.DB.WithContext(ctx), sourceName)
	if err != nil {
		return math.NaN()
	}
	return computeDataAge(source, s.Clock.Now()).Seconds()
}
