package xweather

import (
	"fmt"
	"math"
	"strings"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/optional"
	"fulmara/internal/provider"
)

type envelope struct {
	Success bool `json:"success"`
	Error   struct {
		Code string `json:"code"`
	} `json:"error"`
	Records provider.List[record] `json:"response"`
}

type record struct {
	ID       string `json:"id"`
	Location struct {
		Lat *float64 `json:"lat"`
		Lng *float64 `json:"long"`
	} `json:"loc"`
	Observation struct {
		Timestamp   int64 `json:"timestamp"`
		TimestampMS int64 `json:"timestampMS"`
		Pulse       struct {
			Type         string   `json:"type"`
			PeakCurrentA *float64 `json:"peakamp"`
		} `json:"pulse"`
	} `json:"ob"`
}

// findError also reports warnings: an ignored parameter, for example, leaves strikes out.
func (e envelope) findError() error {
	var cause error
	switch code := e.Error.Code; {
	case e.Success && (code == "warn_no_data" || code == "" && e.Records != nil):
		return nil
	case code == "invalid_client", code == "unauthorized_namespace", code == "insufficient_scope":
		cause = provider.ErrUnauthorized
	case strings.HasPrefix(code, "maxhits"):
		cause = provider.ErrThrottled
	default:
		cause = provider.ErrMalformed
	}
	return fmt.Errorf("%w: error code %q", cause, e.Error.Code)
}

// convertRecord leaves a missing position NaN and a missing time zero, which the ingester rejects.
func convertRecord(record record) api.WeatherEventInput {
	observation := record.Observation
	strike := api.WeatherEventInput{
		ExternalID:    record.ID,
		Kind:          api.WeatherEventKindStrike,
		Lat:           optional.GetOr(record.Location.Lat, math.NaN()),
		Lng:           optional.GetOr(record.Location.Lng, math.NaN()),
		DischargeType: new(convertPulseType(observation.Pulse.Type)),
	}
	if observation.TimestampMS != 0 {
		strike.Time = time.UnixMilli(observation.TimestampMS).UTC()
	} else if observation.Timestamp != 0 {
		strike.Time = time.Unix(observation.Timestamp, 0).UTC()
	}
	if observation.Pulse.PeakCurrentA != nil {
		strike.IntensityKA = new(*observation.Pulse.PeakCurrentA / 1000)
	}
	return strike
}

func convertPulseType(pulseType string) api.DischargeType {
	switch strings.ToLower(pulseType) {
	case "cg":
		return api.DischargeTypeGround
	case "ic":
		return api.DischargeTypeCloud
	default:
		return api.DischargeTypeUnknown
	}
}
