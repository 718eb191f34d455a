package siteimport

import (
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/contract"
)

const (
	maxFileMegabytes = 10
	maxFileBytes     = maxFileMegabytes << 20
)

// Upload is a file and the options for reading it.
type Upload struct {
	Content []byte
	Options api.ImportOptions
}

// ReadUpload reads the parts "file" and "options", in either order.
func ReadUpload(form *multipart.Reader) (Upload, error) {
	var upload Upload
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) && upload.Content != nil {
			return upload, nil
		}
		if err != nil {
			return Upload{}, apperror.InvalidField("file", "required")
		}
		switch part.FormName() {
		case "file":
			upload.Content, err = readContent(part)
		case "options":
			upload.Options, err = readOptions(part)
		}
		if err != nil {
			return Upload{}, err
		}
	}
}

func readContent(part io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(part, maxFileBytes+1))
	if err != nil {
		return nil, apperror.Invalid("invalid_request")
	}
	if len(content) > maxFileBytes {
		return nil, apperror.TooLarge("too_large").With("MaxMegabytes", maxFileMegabytes)
	}
	if len(content) == 0 {
		return nil, apperror.Invalid("import_empty")
	}
	return content, nil
}

func readOptions(part io.Reader) (api.ImportOptions, error) {
	var value any
	if err := json.NewDecoder(part).Decode(&value); err != nil {
		return api.ImportOptions{}, apperror.InvalidField("options", "invalid")
	}
	return contract.Decode[api.ImportOptions]("ImportOptions", "options", value)
}
