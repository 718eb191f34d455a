package cellvalue

import (
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"

	"fulmara/internal/geo"
	"fulmara/internal/textfold"
)

// Axis is the latitude or the longitude.
type Axis struct {
	maxDegrees        float64
	signsByHemisphere map[string]float64
}

// The axes. O is ouest or oeste, and L is leste.
var (
	Latitude = Axis{90, map[string]float64{
		"n": 1, "north": 1, "nord": 1, "norte": 1, "s": -1, "south": -1, "sud": -1, "sur": -1, "sul": -1,
	}}
	Longitude = Axis{180, map[string]float64{
		"e": 1, "east": 1, "est": 1, "este": 1, "l": 1, "leste": 1, "w": -1, "west": -1, "o": -1, "ouest": -1, "oeste": -1,
	}}
)

const (
	unsignedNumber   = `(\d+(?:[.,]\d+)?)`
	maxPositionBytes = 100
)

var (
	// Applied before folding, which turns º into the letter o.
	markNormalizer = strings.NewReplacer(
		"º", "°", "˚", "°", "''", `"`, "’’", `"`, "′′", `"`, "´´", `"`, "″", `"`, "”", `"`, "“", `"`,
		"′", "'", "’", "'", "‘", "'", "´", "'", "−", "-", "–", "-",
	)
	// Captures a hemisphere before, the sign, the angle and a hemisphere after.
	coordinatePattern = regexp.MustCompile(`^([a-z]*) ?([+-]?) ?(\d.*?) ?([a-z]*)$`)
	decimalPattern    = regexp.MustCompile(`^(\d+(?:[.,]\d+)?(?:e[+-]\d\d?)?) ?°?$`)
	// Captures the degrees, the minutes and the seconds.
	sexagesimalPattern = regexp.MustCompile(
		`^(\d+)(?: ?[°:] ?| )` + unsignedNumber + `(?:(?: ?[':] ?| )` + unsignedNumber + ` ?"?| ?'?)$`)
)

// ParseCoordinate reads decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere.
func ParseCoordinate(text string, axis Axis) (float64, error) {
	return readCoordinate(normalizeCoordinate(text), axis)
}

// ParsePosition reads a latitude and then a longitude from one cell.
func ParsePosition(text string) (geo.Point, error) {
	text = strings.Trim(normalizeCoordinate(text), "()[] ")
	// "45,76" is one coordinate, not latitude 45 and longitude 76.
	if _, err := readCoordinate(text, Longitude); err == nil || len(text) > maxPositionBytes {
		return geo.Point{}, ErrInvalid
	}
	positionsBySplitIndex := map[int]geo.Point{}
	isOutOfRange := false
	for index, character := range text {
		if !strings.ContainsRune(",;/ ", character) {
			continue
		}
		lat, latErr := readCoordinate(strings.TrimSpace(text[:index]), Latitude)
		lng, lngErr := readCoordinate(strings.TrimSpace(text[index+1:]), Longitude)
		if err := errors.Join(latErr, lngErr); err == nil {
			positionsBySplitIndex[index] = geo.Point{Lat: lat, Lng: lng}
		} else if !errors.Is(err, ErrInvalid) {
			isOutOfRange = true
		}
	}
	if len(positionsBySplitIndex) == 0 && isOutOfRange {
		return geo.Point{}, ErrOutOfRange
	}
	return chooseReading(positionsBySplitIndex, -1)
}

func normalizeCoordinate(text string) string {
	return textfold.Fold(markNormalizer.Replace(text))
}

func readCoordinate(text string, axis Axis) (float64, error) {
	match := coordinatePattern.FindStringSubmatch(text)
	if match == nil || (match[1] != "" && match[4] != "") {
		return 0, ErrInvalid
	}
	hemisphere, isNegative, angle := match[1]+match[4], match[2] == "-", match[3]
	sign, hasHemisphere := axis.signsByHemisphere[hemisphere]
	if (hemisphere != "" && !hasHemisphere) || (isNegative && sign > 0) {
		return 0, ErrInvalid
	}
	degrees, ok := readAngle(angle, hasHemisphere)
	switch {
	case !ok:
		return 0, ErrInvalid
	case degrees > axis.maxDegrees:
		return 0, ErrOutOfRange
	case isNegative || sign < 0:
		return -degrees, nil
	default:
		return degrees, nil
	}
}

func readAngle(angle string, hasHemisphere bool) (float64, bool) {
	if match := decimalPattern.FindStringSubmatch(angle); match != nil {
		return parseUnsigned(match[1]), true
	}
	match := sexagesimalPattern.FindStringSubmatch(angle)
	// With no mark and no hemisphere, "45 30" could be a decimal number that lost its separator.
	if match == nil || (!hasHemisphere && !strings.ContainsAny(angle, "°:")) {
		return 0, false
	}
	degrees, minutes, seconds := parseUnsigned(match[1]), parseUnsigned(match[2]), parseUnsigned(match[3])
	// Exporters round 59.6 seconds to 60 without carrying.
	isValid := minutes < 60 && seconds <= 60 && (match[3] == "" || minutes == math.Trunc(minutes))
	return math.Round((degrees+minutes/60+seconds/3600)*1e7) / 1e7, isValid
}

// parseUnsigned converts a match of the patterns above: 0 when it is empty, +Inf when it overflows.
func parseUnsigned(number string) float64 {
	value, _ := strconv.ParseFloat(strings.Replace(number, ",", ".", 1), 64)
	return value
}
