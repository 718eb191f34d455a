package httpapi

import "context"

// ListDocuments implements GET /documents.
func (h ReportHandlers) ListDocuments(ctx context.Context, request ListDocumentsRequestObject) (ListDocumentsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	documents, err := h.Documents.ListDocuments(ctx, actor, request.Params)
	return ListDocuments200JSONResponse(documents), err
}

// UploadDocument implements POST /documents.
func (h ReportHandlers) UploadDocument(ctx context.Context, request UploadDocumentRequestObject) (UploadDocumentResponseObject, error) {
	ctx, actor := getCaller(ctx)
	uploaded, isRepeat, err := h.Documents.UploadDocument(ctx, actor, request.Params, request.Body)
	if isRepeat {
		return UploadDocument200JSONResponse(uploaded), err
	}
	return UploadDocument201JSONResponse(uploaded), err
}

// DeleteDocument implements DELETE /documents/{id}.
func (h ReportHandlers) DeleteDocument(ctx context.Context, request DeleteDocumentRequestObject) (DeleteDocumentResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteDocument204Response{}, h.Documents.DeleteDocument(ctx, actor, request.ID)
}

// DownloadDocument implements GET /documents/{id}/pdf.
func (h ReportHandlers) DownloadDocument(ctx context.Context, request DownloadDocumentRequestObject) (DownloadDocumentResponseObject, error) {
	ctx, actor := getCaller(ctx)
	file, err := h.Documents.OpenPDF(ctx, actor, request.ID)
	return DownloadDocument200ApplicationPdfResponse{newPDFResponse(file)}, err
}
