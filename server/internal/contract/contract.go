// Package contract validates input against openapi.yaml.
package contract

import (
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"fulmara"
	"fulmara/internal/apperror"
)

// GetDocument returns the parsed contract. The file is embedded, so a parse error panics.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator(emailFormat, openapi3.NewCallbackValidator(ValidateEmail))
	document, err := openapi3.NewLoader().LoadFromData(fulmara.Contract)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return document
})

// OpenAPI's own "email" format makes the generated code refuse surrounding spaces.
const emailFormat = "email-address"

// ValidateEmail accepts one bare address, with or without surrounding spaces.
func ValidateEmail(text string) error {
	address, err := mail.ParseAddress(text)
	if err != nil {
		return err
	}
	if address.Address != strings.TrimSpace(text) {
		return errors.New("address has a display name or comment")
	}
	return nil
}

// Decode validates a decoded JSON value against the named schema and converts it to T.
// fieldPrefix, such as "inputs", starts the path of each invalid field; it can be empty.
func Decode[T any](schemaName, fieldPrefix string, value any) (T, error) {
	var result T
	schema := GetDocument().Components.Schemas[schemaName].Value
	if err := schema.VisitJSON(value, openapi3.MultiErrors(), openapi3.VisitAsRequest()); err != nil {
		return result, ConvertError(err, fieldPrefix)
	}
	if err := runtime.BindJSONValue(value, &result); err != nil {
		return result, apperror.Invalid("invalid_request")
	}
	return result, nil
}
