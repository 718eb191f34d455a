package cellvalue_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/cellvalue"
)

var quantitiesByText = map[string]cellvalue.Quantity{
	"12": {Value: 12}, "12.5": {Value: 12.5}, "12,5": {Value: 12.5}, ",5": {Value: 0.5}, "0,125": {Value: 0.125},
	"−3": {Value: -3}, "1.25E+01": {Value: 12.5},
	"1,200.5": {Value: 1200.5}, "1.200,5": {Value: 1200.5}, "1\u202f200,5": {Value: 1200.5}, "1’200.5": {Value: 1200.5},
	"12,5 m": {Value: 12.5, Unit: "m"}, "40FT": {Value: 40, Unit: "ft"},
}

func TestQuantityIsReadInEachNotation(t *testing.T) {
	for text, expected := range quantitiesByText {
		quantity, err := cellvalue.ParseQuantity(text, "")

		assert.NoError(t, err, text)
		assert.Equal(t, expected, quantity, text)
	}
}

func TestMalformedNumberIsInvalid(t *testing.T) {
	for _, text := range []string{"", "tall", "NaN", "Inf", "1e999", "12.5.1", "12 5", "10-12", "12%"} {
		_, err := cellvalue.ParseQuantity(text, "")

		assert.ErrorIs(t, err, cellvalue.ErrInvalid, text)
	}
}

func TestThreeDigitsAfterOneSeparatorAreAmbiguous(t *testing.T) {
	_, err := cellvalue.ParseQuantity("1,200", "")

	assert.ErrorIs(t, err, cellvalue.ErrAmbiguous)
}

func TestSeparatorDecidesAnAmbiguousNumber(t *testing.T) {
	for separator, expected := range map[api.DecimalSeparator]float64{api.DecimalSeparatorComma: 1.2, api.DecimalSeparatorPoint: 1200} {
		quantity, err := cellvalue.ParseQuantity("1,200", separator)

		assert.NoError(t, err)
		assert.Equal(t, expected, quantity.Value)
	}
}

func TestSeparatorIsInferredOnlyFromValuesThatAgree(t *testing.T) {
	assert.Equal(t, api.DecimalSeparatorComma, cellvalue.InferDecimalSeparator([]string{"1,200", "12,5"}))
	assert.Empty(t, cellvalue.InferDecimalSeparator([]string{"1,200", "12"}))
	assert.Empty(t, cellvalue.InferDecimalSeparator([]string{"1,200", "12,5", "12.5"}))
}

func FuzzParsedNumberReadsBackWithADecimalComma(f *testing.F) {
	for text := range quantitiesByText {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		quantity, err := cellvalue.ParseQuantity(text, "")
		if err != nil {
			return
		}
		commaText := strings.Replace(strconv.FormatFloat(quantity.Value, 'f', -1, 64), ".", ",", 1)
		reparsed, err := cellvalue.ParseQuantity(commaText, api.DecimalSeparatorComma)
		require.NoError(t, err)
		require.InDelta(t, quantity.Value, reparsed.Value, 0)
	})
}
