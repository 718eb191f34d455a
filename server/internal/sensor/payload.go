package sensor

import (
	"maps"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
)

const (
	maxStrikeCount     = math.MaxInt32
	maxEarthOhm        = 1e9
	maxListedFields    = 20
	maxFieldNameLength = 100
)

// parseReadings returns the valid readings of a payload, and an error for each invalid one.
func parseReadings(sensor model.Sensor, payload api.SensorPayload, readAt time.Time) ([]model.SensorReading, map[string]apperror.FieldError) {
	var readings []model.SensorReading
	fieldErrors := map[string]apperror.FieldError{}
	for _, field := range []struct {
		kind       api.SensorReadingKind
		name       string
		parseValue func(any) (float64, bool)
	}{
		{api.SensorReadingKindStrikeCount, sensor.CountField, parseCount},
		{api.SensorReadingKindEarthOhm, sensor.EarthField, parseResistance},
		{api.SensorReadingKindFault, sensor.FaultField, parseFault},
	} {
		rawValue := findValue(payload, field.name)
		if rawValue == nil {
			continue
		}
		if value, isValid := field.parseValue(rawValue); isValid {
			readings = append(readings, model.SensorReading{SensorID: sensor.ID, Kind: field.kind, ReadAt: readAt, Value: value})
		} else {
			fieldErrors[field.name] = apperror.FieldError{Reason: "sensor_" + string(field.kind)}
		}
	}
	return readings, fieldErrors
}

// findValue returns nil when the payload has no such field.
func findValue(payload api.SensorPayload, path string) any {
	if value, isPresent := payload[path]; isPresent {
		return value
	}
	name, remainingPath, _ := strings.Cut(path, ".")
	if child, isObject := payload[name].(map[string]any); isObject {
		return findValue(child, remainingPath)
	}
	return nil
}

// parseNumber also accepts a numeric string, which payload formatters produce when they round.
func parseNumber(rawValue any) (float64, bool) {
	if text, isText := rawValue.(string); isText {
		value, err := strconv.ParseFloat(text, 64)
		return value, err == nil && !math.IsNaN(value)
	}
	value, isNumber := rawValue.(float64)
	return value, isNumber
}

func parseCount(rawValue any) (float64, bool) {
	value, isNumber := parseNumber(rawValue)
	return value, isNumber && value >= 0 && value <= maxStrikeCount && value == math.Trunc(value)
}

func parseResistance(rawValue any) (float64, bool) {
	value, isNumber := parseNumber(rawValue)
	return value, isNumber && value >= 0 && value <= maxEarthOhm
}

// parseFault returns 1 for true or any error code but 0.
func parseFault(rawValue any) (float64, bool) {
	hasFault, isBoolean := rawValue.(bool)
	code, isNumber := parseNumber(rawValue)
	if hasFault || (isNumber && code != 0) {
		return 1, true
	}
	return 0, isBoolean || isNumber
}

// listFieldNames returns the names that an installer can enter in the sensor's settings.
func listFieldNames(payload api.SensorPayload) []string {
	names := []string{}
	for _, name := range slices.Sorted(maps.Keys(payload)) {
		if len(names) < maxListedFields && len(name) <= maxFieldNameLength && !strings.ContainsFunc(name, unicode.IsControl) {
			names = append(names, name)
		}
	}
	return names
}
