package cellvalue_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/cellvalue"
)

var spellingsOfAugust21 = []string{
	"2026-08-21", "2026/8/21", "20260821", "2026-08-21T23:30:00+02:00", "2026-08-21 08:00",
	"21/08/2026", "21.8.26", "21-08-2026 14:30", "8/21/2026 2:30 PM", "46255", "46255,75",
	"21 Aug 2026", "August 21st, 2026", "21-Aug-26", "21 août 2026", "21 de agosto de 2026",
}

func parseDate(t *testing.T, text string, order api.DateOrder, isDate1904 bool) string {
	t.Helper()
	date, err := cellvalue.ParseDate(text, order, isDate1904)
	require.NoError(t, err, text)
	return date.Format(time.RFC3339)
}

func TestDateIsReadInEachSpelling(t *testing.T) {
	for _, text := range spellingsOfAugust21 {
		assert.Equal(t, "2026-08-21T00:00:00Z", parseDate(t, text, "", false), text)
	}
}

func TestDayCountStartsIn1904WhenTheWorkbookSaysSo(t *testing.T) {
	assert.Equal(t, "2026-08-21T00:00:00Z", parseDate(t, "44793", "", true))
}

func TestLateTwoDigitYearIsInThePreviousCentury(t *testing.T) {
	assert.Equal(t, "1985-08-21T00:00:00Z", parseDate(t, "21/08/85", "", false))
}

func TestIncompleteOrImpossibleDateIsInvalid(t *testing.T) {
	for _, text := range []string{"", "never", "2019", "08/2026", "31/02/2026", "13/13/2026", "21/08/202", "21 jui 2026"} {
		_, err := cellvalue.ParseDate(text, api.DateOrderDayFirst, false)

		assert.ErrorIs(t, err, cellvalue.ErrInvalid, text)
	}
}

func TestDateThatBothOrdersReadIsAmbiguous(t *testing.T) {
	_, err := cellvalue.ParseDate("02/05/2026", "", false)

	assert.ErrorIs(t, err, cellvalue.ErrAmbiguous)
}

func TestDateWhoseDayEqualsItsMonthNeedsNoOrder(t *testing.T) {
	assert.Equal(t, "2026-05-05T00:00:00Z", parseDate(t, "05/05/2026", "", false))
}

func TestOrderDecidesAnAmbiguousDate(t *testing.T) {
	assert.Equal(t, "2026-05-02T00:00:00Z", parseDate(t, "02/05/2026", api.DateOrderDayFirst, false))
	assert.Equal(t, "2026-02-05T00:00:00Z", parseDate(t, "02/05/2026", api.DateOrderMonthFirst, false))
}

func TestOrderIsInferredOnlyFromValuesThatAgree(t *testing.T) {
	assert.Equal(t, api.DateOrderMonthFirst, cellvalue.InferDateOrder([]string{"02/05/2026", "08/21/2026"}))
	assert.Empty(t, cellvalue.InferDateOrder([]string{"02/05/2026", "2026-08-21"}))
	assert.Empty(t, cellvalue.InferDateOrder([]string{"02/05/2026", "08/21/2026", "21/08/2026"}))
}

func FuzzParsedDateIsAMidnightThatReadsBack(f *testing.F) {
	for _, text := range spellingsOfAugust21 {
		f.Add(text, false)
	}
	f.Fuzz(func(t *testing.T, text string, isDate1904 bool) {
		date, err := cellvalue.ParseDate(text, "", isDate1904)
		if err != nil {
			return
		}
		expected := date.Format(time.RFC3339)
		require.Equal(t, expected, parseDate(t, date.Format(time.DateOnly), "", false))
		require.Equal(t, expected, parseDate(t, date.Format("02/01/2006"), api.DateOrderDayFirst, false))
	})
}
