package strike

import (
	"math"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

const (
	maxExternalIDLength = 200
	maxIntensityKA      = 1000
	invalidTimeReason   = "time must be an RFC 3339 timestamp with an offset"
)

// eventFilter separates the records of a batch into events to store and the result's other counts.
type eventFilter struct {
	source      string
	isSimulated bool
	now         time.Time

	events      []*model.WeatherEvent
	externalIDs map[string]bool
	result      api.IngestResult
}

func newEventFilter(source string, isSimulated bool, now time.Time) *eventFilter {
	return &eventFilter{
		source: source, isSimulated: isSimulated, now: now, externalIDs: map[string]bool{},
		result: api.IngestResult{RejectedEvents: []api.RejectedWeatherEvent{}},
	}
}

func (f *eventFilter) addInput(index int, input api.WeatherEventInput) {
	dischargeType := api.DischargeTypeGround
	if input.DischargeType != nil {
		dischargeType = *input.DischargeType
	}
	switch reason := findRejectionReason(input, f.now); {
	case reason != "":
		f.rejectInput(index, input, reason)
	// An expired event could not be recognized as a duplicate, and would be counted twice.
	case dischargeType == api.DischargeTypeCloud || f.now.Sub(input.Time) > strikestore.Retention:
		f.result.IgnoredCount++
	case f.externalIDs[input.ExternalID]:
		f.result.DuplicateCount++
	default:
		f.externalIDs[input.ExternalID] = true
		f.events = append(f.events, &model.WeatherEvent{
			Source: f.source, ExternalID: input.ExternalID, Kind: input.Kind, Lat: input.Lat, Lng: input.Lng,
			Time:     input.Time.UTC().Truncate(time.Microsecond),
			IsGround: dischargeType == api.DischargeTypeGround, IsSimulated: f.isSimulated, IntensityKA: input.IntensityKA,
		})
	}
}

func (f *eventFilter) rejectInput(index int, input api.WeatherEventInput, reason string) {
	rejection := api.RejectedWeatherEvent{Index: index, Reason: reason}
	if isValidIdentifier(input.ExternalID, maxExternalIDLength) {
		rejection.ExternalID = &input.ExternalID
	}
	f.result.RejectedEvents = append(f.result.RejectedEvents, rejection)
}

// isSourceWorking reports whether the batch shows that real data arrives: a simulated batch does
// not, nor does one whose every record was rejected.
func (f *eventFilter) isSourceWorking() bool {
	hasValidRecord := len(f.events) > 0 || f.result.IgnoredCount > 0
	return !f.isSimulated && (hasValidRecord || len(f.result.RejectedEvents) == 0)
}

func findRejectionReason(input api.WeatherEventInput, now time.Time) string {
	switch {
	case !isValidIdentifier(input.ExternalID, maxExternalIDLength):
		return "externalId must have 1 to 200 characters, none of them a control character"
	case !input.Kind.Valid():
		return "kind must be strike, storm, wind or hail"
	case !isInRange(input.Lat, 90):
		return "lat must be a number from -90 to 90"
	case !isInRange(input.Lng, 180):
		return "lng must be a number from -180 to 180"
	case input.Time.IsZero():
		return invalidTimeReason
	case input.Time.Sub(now) > clock.MaxSkew:
		return "time is more than 2 minutes ahead of the server's clock"
	case input.IntensityKA != nil && !isInRange(*input.IntensityKA, maxIntensityKA):
		return "intensityKA must be from -1000 to 1000 kiloamperes"
	case input.DischargeType != nil && !input.DischargeType.Valid():
		return "dischargeType must be ground, cloud or unknown"
	default:
		return ""
	}
}

// isInRange is false for NaN.
func isInRange(value, maxMagnitude float64) bool {
	return math.Abs(value) <= maxMagnitude
}

func isValidIdentifier(text string, maxLength int) bool {
	return text != "" && utf8.RuneCountInString(text) <= maxLength && !strings.ContainsFunc(text, unicode.IsControl)
}
