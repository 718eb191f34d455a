package strike

import (
	"context"
	"encoding/json"
	"errors"
	"math"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
)

const (
	maxRequestEvents = 10_000
	maxSourceLength  = 100
)

// IngestRequest is IngestBatch for the body of an HTTP request, whose records are still JSON.
func (i Ingester) IngestRequest(ctx context.Context, body api.WeatherEventBatch) (api.IngestResult, error) {
	switch {
	case !isValidIdentifier(body.Source, maxSourceLength):
		return api.IngestResult{}, apperror.InvalidField("source", "invalid")
	case body.Events == nil:
		return api.IngestResult{}, apperror.InvalidField("events", "required")
	case len(body.Events) > maxRequestEvents:
		return api.IngestResult{}, apperror.InvalidField("events", "max_items").With("Max", maxRequestEvents)
	}
	filter := newEventFilter(body.Source, body.IsSimulated != nil && *body.IsSimulated, i.clock.Now())
	for index, record := range body.Events {
		// A missing or null coordinate stays NaN and is rejected, where 0 would be a valid position.
		input := api.WeatherEventInput{Lat: math.NaN(), Lng: math.NaN()}
		if err := json.Unmarshal(record, &input); err != nil {
			filter.rejectInput(index, input, describeDecodeError(err))
		} else {
			filter.addInput(index, input)
		}
	}
	return i.storeEvents(ctx, filter)
}

func describeDecodeError(err error) string {
	typeErr, isTypeError := errors.AsType[*json.UnmarshalTypeError](err)
	switch {
	case !isTypeError:
		// The record is well-formed JSON, and time is its only field with a parser.
		return invalidTimeReason
	case typeErr.Field == "":
		return "the record must be an object"
	default:
		return typeErr.Field + " cannot be a JSON " + typeErr.Value
	}
}
