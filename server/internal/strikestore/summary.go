package strikestore

import (
	"math"

	"fulmara/internal/api"
)

// AddToSummary counts strike in summary, whose zero value has no strikes.
func AddToSummary(summary *api.StrikeSummary, strike NearbyEvent) {
	if summary.StrikeCount == 0 || strike.DistanceM < summary.NearestDistanceM {
		summary.NearestDistanceM = strike.DistanceM
	}
	if strike.IntensityKA != nil && (summary.PeakCurrentKA == nil || math.Abs(*strike.IntensityKA) > math.Abs(*summary.PeakCurrentKA)) {
		summary.PeakCurrentKA = strike.IntensityKA
	}
	if strike.Time.After(summary.LastStrikeAt) {
		summary.LastStrikeAt = strike.Time
	}
	summary.StrikeCount++
	if strike.IsGround {
		summary.GroundStrikeCount++
	}
	if strike.IsSimulated {
		summary.SimulatedCount++
	}
}
