package strike

import (
	"slices"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

const (
	// WindowDuration is the span of strike time for which a site gets one alert.
	WindowDuration   = 30 * time.Minute
	maxAlertEventAge = 24 * time.Hour
)

// openWindows returns the alert windows that strikes open on the site, and advances its NextAlertAt.
// It sorts strikes by time. Those that fall in an older window are left to the summary job.
func openWindows(site *matchedSite, strikes []strikestore.NearbyEvent, now time.Time) []model.SiteEvent {
	slices.SortFunc(strikes, strikestore.CompareTimes)
	var windows []model.SiteEvent
	for _, strike := range strikes {
		if !strike.Time.Before(site.NextAlertAt) && now.Sub(strike.Time) <= maxAlertEventAge {
			site.NextAlertAt = strike.Time.Add(WindowDuration)
			windows = append(windows, model.SiteEvent{
				SiteID: site.ID, Kind: api.SiteEventKindStrike, OccurredAt: strike.Time,
				Details: api.SiteEventDetails{Strike: &api.StrikeSummary{}},
			})
		}
		if len(windows) > 0 {
			window := &windows[len(windows)-1]
			addToWindow(window, strike)
			window.LastWeatherEventID = max(window.LastWeatherEventID, strike.ID)
		}
	}
	return windows
}

// addToWindow labels the window as simulated only while it has no real strike.
func addToWindow(window *model.SiteEvent, strike strikestore.NearbyEvent) {
	summary := window.Details.Strike
	strikestore.AddToSummary(summary, strike)
	window.IsSimulated = summary.SimulatedCount == summary.StrikeCount
}
