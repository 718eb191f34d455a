package contract

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"fulmara/internal/apperror"
	"fulmara/internal/locale"
)

const maxFieldErrorCount = 50

type fieldErrors map[string]apperror.FieldError

// ConvertError turns a validation error into one that names each field. The original must not be
// logged or returned, because it can quote a submitted password.
func ConvertError(err error, fieldPrefix string) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	fields := fieldErrors{}
	fields.collectErrors(err, fieldPrefix)
	if len(fields) == 0 {
		return apperror.Invalid("invalid_request")
	}
	return apperror.InvalidFields(fields)
}

func (f fieldErrors) collectErrors(err error, path string) {
	switch err := err.(type) { //nolint:errorlint // Walks the error tree one level at a time.
	case openapi3.MultiError:
		for _, child := range err {
			f.collectErrors(child, path)
		}
	case *openapi3filter.RequestError:
		if err.Parameter != nil {
			path = err.Parameter.Name
		}
		f.collectErrors(err.Err, path)
	case *openapi3.SchemaError:
		f.collectSchemaError(err, path)
	default:
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			f.addError(path, "required", nil)
		} else {
			f.addError(path, "invalid", nil)
		}
	}
}

func (f fieldErrors) collectSchemaError(err *openapi3.SchemaError, pathPrefix string) {
	// A discriminator selects one branch of a oneOf. That branch's errors carry their whole path.
	if branchErrors, ok := errors.AsType[openapi3.MultiError](err.Origin); ok && err.Schema.Discriminator != nil {
		f.collectErrors(branchErrors, pathPrefix)
		return
	}
	path := joinPath(pathPrefix, err.JSONPointer()...)
	if err.SchemaField == "discriminator" {
		discriminator := err.Schema.Discriminator
		values := strings.Join(slices.Sorted(maps.Keys(discriminator.Mapping)), ", ")
		f.addError(joinPath(path, discriminator.PropertyName), "enum", locale.Params{"Values": values})
		return
	}
	object, isObject := err.Value.(map[string]any)
	if !isObject || err.SchemaField != "properties" {
		reason, params := describeViolation(err)
		f.addError(path, reason, params)
		return
	}
	for name := range object {
		if len(f) == maxFieldErrorCount {
			return
		}
		if err.Schema.Properties[name] == nil {
			f.addError(joinPath(path, name), "unknown", nil)
		}
	}
}

func (f fieldErrors) addError(path, reason string, params locale.Params) {
	if path != "" && len(f) < maxFieldErrorCount {
		f[path] = apperror.FieldError{Reason: reason, Params: params}
	}
}

func joinPath(prefix string, segments ...string) string {
	return strings.TrimPrefix(strings.Join(append([]string{prefix}, segments...), "."), ".")
}

func describeViolation(err *openapi3.SchemaError) (reason string, params locale.Params) {
	schema := err.Schema
	if text, isText := err.Value.(string); isText && strings.TrimSpace(text) == "" {
		return "required", nil
	}
	switch err.SchemaField {
	case "required":
		return "required", nil
	case "minimum", "maximum", "exclusiveMinimum", "exclusiveMaximum":
		return describeRange(schema)
	case "minLength":
		return "min_length", locale.Params{"Min": float64(schema.MinLength)}
	case "maxLength":
		return "max_length", locale.Params{"Max": float64(*schema.MaxLength)}
	case "minItems":
		return "min_items", locale.Params{"Min": float64(schema.MinItems)}
	case "maxItems":
		return "max_items", locale.Params{"Max": float64(*schema.MaxItems)}
	case "enum":
		values := make([]string, len(schema.Enum))
		for index, value := range schema.Enum {
			values[index] = fmt.Sprint(value)
		}
		return "enum", locale.Params{"Values": strings.Join(values, ", ")}
	}
	if schema.Format == emailFormat {
		return "email", nil
	}
	return "invalid", nil
}

func describeRange(schema *openapi3.Schema) (reason string, params locale.Params) {
	if schema.Min == nil {
		return "maximum", locale.Params{"Max": *schema.Max}
	}
	reason, params = "minimum", locale.Params{"Min": *schema.Min}
	if schema.Max != nil {
		reason, params["Max"] = "range", *schema.Max
	}
	if schema.ExclusiveMin.IsTrue() {
		reason = "exclusive_" + reason
	}
	return reason, params
}
