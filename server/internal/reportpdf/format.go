package reportpdf

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"fulmara/internal/locale"
	"fulmara/internal/schedule"
)

const (
	noBreakSpace = "\u00a0"
	// enteredDigits keeps the decimals of a value that a user typed, so that none is rounded to 0 or to a limit.
	enteredDigits = 6
)

var superscriptReplacer = strings.NewReplacer(
	"-", "⁻", "0", "⁰", "1", "¹", "2", "²", "3", "³", "4", "⁴", "5", "⁵", "6", "⁶", "7", "⁷", "8", "⁸", "9", "⁹")

// formatNumber rounds halves away from zero, as the app does.
func (f formatter) formatNumber(value float64, maxFractionDigits int) string {
	scale := math.Pow10(maxFractionDigits)
	rounded := math.Round(value*scale) / scale
	text := locale.FormatNumber(f.language, math.Abs(rounded), max(maxFractionDigits, 0))
	if rounded < 0 {
		return "−" + text
	}
	return text
}

func (f formatter) formatCount(count int) string {
	return f.formatNumber(float64(count), 0)
}

func (f formatter) formatQuantity(value float64, unit string, maxFractionDigits int) string {
	return f.formatNumber(value, maxFractionDigits) + noBreakSpace + unit
}

// formatEntered returns a quantity as the user typed it, or "" when it is absent.
func (f formatter) formatEntered(value *float64, unit string) string {
	if value == nil {
		return ""
	}
	return f.formatQuantity(*value, unit, enteredDigits)
}

func (f formatter) formatLength(lengthM float64) string {
	return f.formatQuantity(lengthM, "m", 1)
}

// formatRequiredLength rounds up to the centimeter. The millimeter step drops floating-point noise.
func (f formatter) formatRequiredLength(lengthM float64) string {
	return f.formatQuantity(math.Ceil(math.Round(lengthM*1000)/10)/100, "m", 2)
}

func (f formatter) formatDimensions(lengthM, widthM, heightM float64) string {
	return f.formatNumber(lengthM, enteredDigits) + " × " + f.formatNumber(widthM, enteredDigits) + " × " + f.formatEntered(&heightM, "m")
}

func (f formatter) formatCoordinates(lat, lng float64) string {
	return joinDetails(f.formatNumber(lat, 5)+"°", f.formatNumber(lng, 5)+"°")
}

func (f formatter) formatSignificant(value float64, digitCount int) string {
	_, exponent := splitScientific(value, digitCount)
	return f.formatNumber(value, digitCount-1-exponent)
}

// formatScientific returns, for example, "2.51 × 10⁻⁵".
func (f formatter) formatScientific(value float64) string {
	const digitCount = 3
	mantissa, exponent := splitScientific(value, digitCount)
	text := f.formatNumber(mantissa, digitCount-1)
	if exponent == 0 {
		return text
	}
	return strings.Join([]string{text, "×", "10" + superscriptReplacer.Replace(strconv.Itoa(exponent))}, noBreakSpace)
}

func splitScientific(value float64, digitCount int) (mantissa float64, exponent int) {
	mantissaText, exponentText, _ := strings.Cut(strconv.FormatFloat(value, 'e', digitCount-1, 64), "e")
	// Neither call can fail on the output of FormatFloat for a finite value.
	mantissa, _ = strconv.ParseFloat(mantissaText, 64)
	exponent, _ = strconv.Atoi(exponentText)
	return mantissa, exponent
}

func (f formatter) formatBoolean(value bool) string {
	if value {
		return f.translate("app.common.yes")
	}
	return f.translate("app.common.no")
}

// formatRecorded says so when the text of an optional value is empty.
func (f formatter) formatRecorded(text string) string {
	return cmp.Or(text, f.translate("app.common.notRecorded"))
}

func (f formatter) formatLevel(level any) string {
	return f.translateWith("app.common.level", locale.Params{"Level": level})
}

func (f formatter) formatDate(date time.Time) string {
	return locale.FormatDate(f.language, date)
}

func (f formatter) formatOptionalDate(date *time.Time) string {
	if date == nil {
		return ""
	}
	return f.formatDate(*date)
}

// formatLocalDate returns the day of instant in the site's time zone.
func (w writer) formatLocalDate(instant time.Time) string {
	return w.formatDate(schedule.GetToday(instant, w.site.TimeZone))
}

func (w writer) formatLocalTime(instant time.Time) string {
	return w.formatLocalDate(instant) + ", " + instant.In(schedule.GetLocation(w.site.TimeZone)).Format("15:04")
}

func joinDetails(details ...string) string {
	return joinNonEmpty(" · ", details...)
}

func joinNonEmpty(separator string, texts ...string) string {
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), separator)
}
