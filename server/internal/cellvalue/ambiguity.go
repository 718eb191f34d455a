package cellvalue

import "slices"

// inferConvention returns the one of two conventions that alone reads some of the texts, or ""
// when the texts show neither or both.
func inferConvention[Convention ~string](texts []string, first, second Convention, isReadable func(string, Convention) bool) Convention {
	var needsFirst, needsSecond bool
	for _, text := range texts {
		isFirstReadable, isSecondReadable := isReadable(text, first), isReadable(text, second)
		needsFirst = needsFirst || (isFirstReadable && !isSecondReadable)
		needsSecond = needsSecond || (isSecondReadable && !isFirstReadable)
	}
	switch {
	case needsFirst == needsSecond:
		return ""
	case needsFirst:
		return first
	default:
		return second
	}
}

// chooseReading returns the reading of the preferred convention, or else the only one.
func chooseReading[Convention, Value comparable](readings map[Convention]Value, preferred Convention) (Value, error) {
	if value, ok := readings[preferred]; ok {
		return value, nil
	}
	var distinctValues []Value
	for _, value := range readings {
		if !slices.Contains(distinctValues, value) {
			distinctValues = append(distinctValues, value)
		}
	}
	var zero Value
	switch len(distinctValues) {
	case 0:
		return zero, ErrInvalid
	case 1:
		return distinctValues[0], nil
	default:
		return zero, ErrAmbiguous
	}
}
