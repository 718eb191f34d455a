package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"time"
)

// ExportAccountData implements GET /me/export. The archive goes to a temporary file first, so that
// a failure is reported as an error and a slow download holds no database connection.
func (h AuthHandlers) ExportAccountData(ctx context.Context, _ ExportAccountDataRequestObject) (ExportAccountDataResponseObject, error) {
	request := getGinContext(ctx).Request
	ctx, actor := getCaller(ctx)
	file, err := os.CreateTemp("", "fulmara-export-")
	if err != nil {
		return nil, fmt.Errorf("create temporary export file: %w", err)
	}
	response := accountExportResponse{file: file, request: request}
	if err := h.Accounts.ExportData(ctx, actor, file); err != nil {
		return nil, errors.Join(err, response.removeFile())
	}
	return response, nil
}

type accountExportResponse struct {
	file    *os.File
	request *http.Request
}

func (r accountExportResponse) VisitExportAccountDataResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	http.ServeContent(writer, r.request, "", time.Time{}, r.file)
	return r.removeFile()
}

func (r accountExportResponse) removeFile() error {
	return errors.Join(r.file.Close(), os.Remove(r.file.Name()))
}
