package picture

import (
	"io"
	"mime/multipart"

	"fulmara/internal/apperror"
)

const (
	maxUploadMegabytes = 10
	maxUploadBytes     = maxUploadMegabytes << 20
	fileFieldName      = "file"
)

// ReadUpload returns the content of the part named "file". One over maxUploadBytes is refused with 413.
func ReadUpload(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, apperror.InvalidField(fileFieldName, "required")
		}
		if part.FormName() != fileFieldName {
			continue
		}
		upload, err := io.ReadAll(io.LimitReader(part, maxUploadBytes+1))
		if err != nil {
			return nil, apperror.Invalid("photo_unreadable")
		}
		if len(upload) > maxUploadBytes {
			return nil, apperror.TooLarge("photo_too_large").With("Max", maxUploadMegabytes)
		}
		return upload, nil
	}
}
