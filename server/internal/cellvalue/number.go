package cellvalue

import (
	"regexp"
	"strconv"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/textfold"
)

// Each pattern captures the sign, the whole part with its digit groups, the fraction and the exponent.
var numberPatterns = map[api.DecimalSeparator]*regexp.Regexp{
	api.DecimalSeparatorPoint: regexp.MustCompile(`^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d+))?(e[+-]?\d+)?$`),
	api.DecimalSeparatorComma: regexp.MustCompile(`^([+-]?)(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$`),
}

var (
	quantityPattern   = regexp.MustCompile(`^([-+\d., ']*\d(?:e[+-]?\d+)?) ?([\pL/].*)?$`)
	signNormalizer    = strings.NewReplacer("−", "-", "–", "-", "’", "'")
	digitGroupRemover = strings.NewReplacer(",", "", ".", "", " ", "", "'", "")
)

// Quantity is a number and the folded text after it.
type Quantity struct {
	Value float64
	Unit  string
}

// ParseQuantity reads a number with an optional unit. separator, which can be empty, decides only
// a number that both separators can read, such as 1,200.
func ParseQuantity(text string, separator api.DecimalSeparator) (Quantity, error) {
	number, unit := splitQuantity(text)
	readings := map[api.DecimalSeparator]float64{}
	for candidate := range numberPatterns {
		if value, ok := readNumber(number, candidate); ok {
			readings[candidate] = value
		}
	}
	value, err := chooseReading(readings, separator)
	return Quantity{Value: value, Unit: unit}, err
}

// InferDecimalSeparator returns the separator that a column's values prove, or "".
func InferDecimalSeparator(texts []string) api.DecimalSeparator {
	return inferConvention(texts, api.DecimalSeparatorPoint, api.DecimalSeparatorComma,
		func(text string, separator api.DecimalSeparator) bool {
			number, _ := splitQuantity(text)
			_, ok := readNumber(number, separator)
			return ok
		})
}

func splitQuantity(text string) (number, unit string) {
	match := quantityPattern.FindStringSubmatch(signNormalizer.Replace(textfold.Fold(text)))
	if match == nil {
		return "", ""
	}
	return match[1], match[2]
}

func readNumber(number string, separator api.DecimalSeparator) (float64, bool) {
	match := numberPatterns[separator].FindStringSubmatch(number)
	if match == nil {
		return 0, false
	}
	sign, whole, fraction, exponent := match[1], digitGroupRemover.Replace(match[2]), match[3], match[4]
	value, err := strconv.ParseFloat(sign+whole+"."+fraction+exponent, 64)
	return value, err == nil
}
