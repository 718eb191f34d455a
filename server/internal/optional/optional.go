// Package optional reads the optional fields of API types.
package optional

// GetOr returns *value, or fallback when value is nil.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// GetList returns *list, or an empty list that encodes as [] and not as null.
func GetList[T any](list *[]T) []T {
	return GetOr(list, []T{})
}
