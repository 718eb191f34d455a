package cellvalue

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/xuri/excelize/v2"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/textfold"
)

const (
	// MinSerialYear is the first year whose Excel day counts all have five digits. A shorter number
	// is not read as a date, because it is more likely a year.
	MinSerialYear = 1928
	// A two-digit year below this is in the 21st century.
	twoDigitYearPivot = 50
)

var (
	serialPattern     = regexp.MustCompile(`^([1-9]\d{4})(?:[.,]\d+)?$`)
	compactPattern    = regexp.MustCompile(`^(\d{4})(\d\d)(\d\d)$`)
	timeOfDayPattern  = regexp.MustCompile(`[ t]\d\d?:\d\d.*$`)
	datePartPattern   = regexp.MustCompile(`\d+|\pL+`)
	ignoredDateWords  = strings.Fields("de del of er st nd rd th o")
	dateOrders        = []api.DateOrder{api.DateOrderDayFirst, api.DateOrderMonthFirst}
	getMonthsByPrefix = sync.OnceValue(indexMonthNames)
)

// ParseDate returns a calendar date at midnight UTC. order, which can be empty, decides only a date
// that both orders can read, such as 02/05/2026.
func ParseDate(text string, order api.DateOrder, isDate1904 bool) (time.Time, error) {
	if match := serialPattern.FindStringSubmatch(text); match != nil {
		return excelize.ExcelDateToTime(float64(parseDigits(match[1])), isDate1904)
	}
	parts := splitDate(text)
	readings := map[api.DateOrder]time.Time{}
	for _, candidate := range dateOrders {
		if date, ok := readDate(parts, candidate); ok {
			readings[candidate] = date
		}
	}
	return chooseReading(readings, order)
}

// InferDateOrder returns the order that a column's values prove, or "".
func InferDateOrder(texts []string) api.DateOrder {
	return inferConvention(texts, api.DateOrderDayFirst, api.DateOrderMonthFirst, func(text string, order api.DateOrder) bool {
		_, ok := readDate(splitDate(text), order)
		return ok
	})
}

func splitDate(text string) []string {
	if match := compactPattern.FindStringSubmatch(text); match != nil {
		return match[1:]
	}
	parts := datePartPattern.FindAllString(timeOfDayPattern.ReplaceAllString(textfold.Fold(text), ""), -1)
	return slices.DeleteFunc(parts, func(part string) bool { return slices.Contains(ignoredDateWords, part) })
}

func readDate(parts []string, order api.DateOrder) (time.Time, bool) {
	if len(parts) != 3 {
		return time.Time{}, false
	}
	months := getMonthsByPrefix()
	switch {
	case months[parts[0]] != 0:
		return buildDate(parts[2], parts[0], parts[1])
	case len(parts[0]) == 4:
		return buildDate(parts[0], parts[1], parts[2])
	case months[parts[1]] != 0 || order == api.DateOrderDayFirst:
		return buildDate(parts[2], parts[1], parts[0])
	default:
		return buildDate(parts[2], parts[0], parts[1])
	}
}

func buildDate(yearText, monthText, dayText string) (time.Time, bool) {
	year, day := parseDigits(yearText), parseDigits(dayText)
	month := max(getMonthsByPrefix()[monthText], time.Month(parseDigits(monthText)))
	switch {
	case year < 0 || (len(yearText) != 2 && len(yearText) != 4):
		return time.Time{}, false
	case len(yearText) == 2 && year < twoDigitYearPivot:
		year += 2000
	case len(yearText) == 2:
		year += 1900
	}
	date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	return date, date.Month() == month && date.Day() == day
}

// parseDigits returns -1 for a text that is not a whole number.
func parseDigits(text string) int {
	number, err := strconv.Atoi(text)
	if err != nil || number > math.MaxInt32 {
		return -1
	}
	return number
}

// indexMonthNames maps each start of a month's name, from three letters, to that month. A start
// that two months share, such as "jui", maps to 0.
func indexMonthNames() map[string]time.Month {
	months := map[string]time.Month{}
	for month := time.January; month <= time.December; month++ {
		for _, language := range locale.Languages {
			name := textfold.Fold(locale.Translate(language, fmt.Sprintf("month.%d", month), nil))
			for length := 3; length <= len(name); length++ {
				if other, isTaken := months[name[:length]]; isTaken && other != month {
					months[name[:length]] = 0
				} else {
					months[name[:length]] = month
				}
			}
		}
	}
	return months
}
