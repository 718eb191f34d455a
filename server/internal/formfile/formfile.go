// Package formfile finds the file in a streamed multipart form.
package formfile

import (
	"mime/multipart"

	"fulmara/internal/apperror"
)

const fieldName = "file"

// FindPart skips to the part named "file". A form without one is refused with 422.
func FindPart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, apperror.InvalidField(fieldName, "required")
		}
		if part.FormName() == fieldName {
			return part, nil
		}
	}
}
