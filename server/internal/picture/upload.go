package picture

import (
	"io"
	"mime/multipart"

	"fulmara/internal/apperror"
	"fulmara/internal/formfile"
)

const (
	maxUploadMegabytes = 10
	maxUploadBytes     = maxUploadMegabytes << 20
)

// ReadUpload returns the content of the part named "file". One over maxUploadBytes is refused with 413.
func ReadUpload(form *multipart.Reader) ([]byte, error) {
	part, err := formfile.FindPart(form)
	if err != nil {
		return nil, err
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
