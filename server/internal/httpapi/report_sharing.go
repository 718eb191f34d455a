package httpapi

import (
	"bytes"
	"context"
)

// ListReportRecipients implements GET /reports/{id}/recipients.
func (h ReportHandlers) ListReportRecipients(ctx context.Context, request ListReportRecipientsRequestObject) (ListReportRecipientsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	recipients, err := h.Reports.ListRecipients(ctx, actor, request.ID, request.Params)
	return ListReportRecipients200JSONResponse(recipients), err
}

// SetReportRecipients implements PUT /reports/{id}/recipients.
func (h ReportHandlers) SetReportRecipients(ctx context.Context, request SetReportRecipientsRequestObject) (SetReportRecipientsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	shared, err := h.Reports.SetRecipients(ctx, actor, request.ID, request.Body.SharedWith)
	return SetReportRecipients200JSONResponse(shared), err
}

// GetVerificationPage implements GET /verify/{code}.
func (h ReportHandlers) GetVerificationPage(ctx context.Context, request GetVerificationPageRequestObject) (GetVerificationPageResponseObject, error) {
	c := getGinContext(ctx)
	page, err := h.Reports.RenderVerificationPage(getRequestContext(ctx), getLanguage(c), request.Code)
	if err != nil {
		return nil, err
	}
	c.Header("Content-Security-Policy", page.ContentSecurityPolicy)
	if !page.IsFound {
		return GetVerificationPage404TextHTMLResponse{Body: bytes.NewReader(page.HTML)}, nil
	}
	return GetVerificationPage200TextHTMLResponse{Body: bytes.NewReader(page.HTML)}, nil
}
