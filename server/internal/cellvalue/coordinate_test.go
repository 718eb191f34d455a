package cellvalue_test

import (
	"fmt"
	"math"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/cellvalue"
	"fulmara/internal/geo"
)

var latitudesByText = map[string]float64{
	"45.7575": 45.7575, "45,7575": 45.7575, "+45.7575°": 45.7575, "45.7575 N": 45.7575, "4.57575E+01": 45.7575,
	"-8.5": -8.5, "−8,5": -8.5, "8.5 S": -8.5, "-8.5 S": -8.5, "Sul 8,5": -8.5,
	`45°45'27"N`: 45.7575, "45º 45’ 27’’ N": 45.7575, "N 45 45 27": 45.7575, "45:45:27": 45.7575, "45° 45,45′": 45.7575,
	"8° 30' 0'' S": -8.5, `-0°30'00"`: -0.5, `45°44'60"N`: 45.75,
}

var positionTexts = []string{
	"45.75,-4.85", "45.75, -4.85", "45,75; -4,85", "45,75, -4,85", "45,75 -4,85", "(45.75, -4.85)", "45.75 / -4.85",
	`45°45'0"N 4°51'0"W`, "N 45.75 O 4.85",
}

func TestLatitudeIsReadInEachNotation(t *testing.T) {
	for text, expected := range latitudesByText {
		latitude, err := cellvalue.ParseCoordinate(text, cellvalue.Latitude)

		assert.NoError(t, err, text)
		assert.InDelta(t, expected, latitude, 1e-9, text)
	}
}

func TestLongitudeTakesItsSignFromTheHemisphereInEachLanguage(t *testing.T) {
	for text, expected := range map[string]float64{"9.1 W": -9.1, "9.1 O": -9.1, "9.1 Ouest": -9.1, "9.1E": 9.1, "9.1 L": 9.1} {
		longitude, err := cellvalue.ParseCoordinate(text, cellvalue.Longitude)

		assert.NoError(t, err, text)
		assert.Equal(t, expected, longitude, text)
	}
}

func TestMalformedLatitudeIsInvalid(t *testing.T) {
	for _, text := range []string{
		"", "north", "NaN", "Inf", "0x10", "45.7.5", "45 30", "45.7 E", "-45.7 N", "N 45.7 S", "45°60'", `45°30'61"`, `45°30.5'10"`,
	} {
		_, err := cellvalue.ParseCoordinate(text, cellvalue.Latitude)

		assert.ErrorIs(t, err, cellvalue.ErrInvalid, text)
	}
}

func TestLatitudePastAPoleIsOutOfRange(t *testing.T) {
	for _, text := range []string{"90.0001", "-91", `90°0'1"N`, "6862035"} {
		_, err := cellvalue.ParseCoordinate(text, cellvalue.Latitude)

		assert.ErrorIs(t, err, cellvalue.ErrOutOfRange, text)
	}
}

func TestPositionIsReadFromOneCell(t *testing.T) {
	for _, text := range positionTexts {
		position, err := cellvalue.ParsePosition(text)

		assert.NoError(t, err, text)
		assert.Equal(t, geo.Point{Lat: 45.75, Lng: -4.85}, position, text)
	}
}

func TestOneNumberWithADecimalCommaIsNotAPosition(t *testing.T) {
	_, err := cellvalue.ParsePosition("45,76")

	assert.ErrorIs(t, err, cellvalue.ErrInvalid)
}

func TestPositionThatSplitsInTwoWaysIsAmbiguous(t *testing.T) {
	_, err := cellvalue.ParsePosition("45,7,4")

	assert.ErrorIs(t, err, cellvalue.ErrAmbiguous)
}

func FuzzParsedLatitudeIsInRangeAndReadsBack(f *testing.F) {
	for text := range latitudesByText {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		latitude, err := cellvalue.ParseCoordinate(text, cellvalue.Latitude)
		if err != nil {
			return
		}
		require.LessOrEqual(t, math.Abs(latitude), 90.0)
		reparsed, err := cellvalue.ParseCoordinate(strconv.FormatFloat(latitude, 'f', -1, 64), cellvalue.Latitude)
		require.NoError(t, err)
		require.InDelta(t, latitude, reparsed, 0)
	})
}

func FuzzSexagesimalLongitudeEqualsItsDecimalValue(f *testing.F) {
	f.Add(uint32(177_491))
	f.Fuzz(func(t *testing.T, seconds uint32) {
		seconds %= 180 * 3600
		text := fmt.Sprintf(`%d°%d'%d"W`, seconds/3600, seconds/60%60, seconds%60)

		longitude, err := cellvalue.ParseCoordinate(text, cellvalue.Longitude)

		require.NoError(t, err)
		require.InDelta(t, -float64(seconds)/3600, longitude, 1e-7)
	})
}

func FuzzParsedPositionIsOnEarth(f *testing.F) {
	for _, text := range positionTexts {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if position, err := cellvalue.ParsePosition(text); err == nil {
			require.LessOrEqual(t, math.Abs(position.Lat), 90.0)
			require.LessOrEqual(t, math.Abs(position.Lng), 180.0)
		}
	})
}
