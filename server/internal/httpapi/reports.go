package httpapi

import (
	"context"
	"mime"

	"fulmara/internal/document"
	"fulmara/internal/pdf"
	"fulmara/internal/report"
)

// ReportHandlers serves reports and documents.
type ReportHandlers struct {
	Reports   *report.Service
	Documents *document.Service
}

// ListReports implements GET /reports.
func (h ReportHandlers) ListReports(ctx context.Context, request ListReportsRequestObject) (ListReportsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	reports, err := h.Reports.ListReports(ctx, actor, request.Params)
	return ListReports200JSONResponse(reports), err
}

// CreateReport implements POST /reports.
func (h ReportHandlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	created, isRepeat, err := h.Reports.CreateReport(ctx, actor, *request.Body)
	if isRepeat {
		return CreateReport200JSONResponse(created), err
	}
	return CreateReport201JSONResponse(created), err
}

// GetReport implements GET /reports/{id}.
func (h ReportHandlers) GetReport(ctx context.Context, request GetReportRequestObject) (GetReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	found, err := h.Reports.GetReport(ctx, actor, request.ID)
	return GetReport200JSONResponse(found), err
}

// UpdateReport implements PUT /reports/{id}.
func (h ReportHandlers) UpdateReport(ctx context.Context, request UpdateReportRequestObject) (UpdateReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	updated, err := h.Reports.UpdateReport(ctx, actor, request.ID, request.Params.IdempotencyKey, *request.Body)
	return UpdateReport200JSONResponse(updated), err
}

// DeleteReport implements DELETE /reports/{id}.
func (h ReportHandlers) DeleteReport(ctx context.Context, request DeleteReportRequestObject) (DeleteReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteReport204Response{}, h.Reports.DeleteReport(ctx, actor, request.ID)
}

// PublishReport implements POST /reports/{id}/publish.
func (h ReportHandlers) PublishReport(ctx context.Context, request PublishReportRequestObject) (PublishReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	published, err := h.Reports.PublishReport(ctx, actor, request.ID, *request.Body)
	return PublishReport200JSONResponse(published), err
}

// DownloadReport implements GET /reports/{id}/pdf.
func (h ReportHandlers) DownloadReport(ctx context.Context, request DownloadReportRequestObject) (DownloadReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	file, err := h.Reports.OpenPDF(ctx, actor, request.ID)
	return DownloadReport200ApplicationPdfResponse{newPDFResponse(file)}, err
}

// DownloadLogbook implements GET /sites/{id}/logbook.
func (h ReportHandlers) DownloadLogbook(ctx context.Context, request DownloadLogbookRequestObject) (DownloadLogbookResponseObject, error) {
	ctx, actor := getCaller(ctx)
	file, err := h.Reports.ExportLogbook(ctx, actor, request.ID, request.Params)
	return DownloadLogbook200ApplicationPdfResponse{newPDFResponse(file)}, err
}

// ListReportSources implements GET /report-sources.
func (h ReportHandlers) ListReportSources(ctx context.Context, request ListReportSourcesRequestObject) (ListReportSourcesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	sources, err := h.Reports.ListSources(ctx, actor, request.Params)
	return ListReportSources200JSONResponse(sources), err
}

// GetReportSource implements GET /report-sources/{id}.
func (h ReportHandlers) GetReportSource(ctx context.Context, request GetReportSourceRequestObject) (GetReportSourceResponseObject, error) {
	ctx, actor := getCaller(ctx)
	source, err := h.Reports.GetSource(ctx, actor, request.ID)
	return GetReportSource200JSONResponse(source), err
}

func newPDFResponse(file pdf.File) PdfFileApplicationPdfResponse {
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": file.Name})
	return PdfFileApplicationPdfResponse{
		Body: file.Content, ContentLength: file.SizeBytes, Headers: PdfFileResponseHeaders{ContentDisposition: disposition},
	}
}
