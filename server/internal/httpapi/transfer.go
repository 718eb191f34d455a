package httpapi

import (
	"context"

	"fulmara/internal/api"
	"fulmara/internal/optional"
	"fulmara/internal/siteexport"
	"fulmara/internal/siteimport"
)

// TransferHandlers serves spreadsheet import and export.
type TransferHandlers struct {
	SiteImports *siteimport.Service
	SiteExports *siteexport.Service
}

// PreviewSiteImport implements POST /site-imports/preview.
func (h TransferHandlers) PreviewSiteImport(ctx context.Context, request PreviewSiteImportRequestObject) (PreviewSiteImportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	upload, err := siteimport.ReadUpload(request.Body)
	if err != nil {
		return nil, err
	}
	preview, err := h.SiteImports.PreviewImport(ctx, actor, upload)
	return PreviewSiteImport200JSONResponse(preview), err
}

// ImportSites implements POST /site-imports.
func (h TransferHandlers) ImportSites(ctx context.Context, request ImportSitesRequestObject) (ImportSitesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	upload, err := siteimport.ReadUpload(request.Body)
	if err != nil {
		return nil, err
	}
	summary, err := h.SiteImports.ImportSites(ctx, actor, upload)
	return ImportSites200JSONResponse(summary), err
}

// ExportSites implements GET /site-exports.
func (h TransferHandlers) ExportSites(ctx context.Context, request ExportSitesRequestObject) (ExportSitesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	workbook, err := h.SiteExports.ExportWorkbook(ctx, actor, optional.GetOr(request.Params.Content, api.ExportContentAll))
	if err != nil {
		return nil, err
	}
	return ExportSites200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: workbook, ContentLength: int64(workbook.Len()),
	}, nil
}
