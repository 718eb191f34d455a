package httpapi

import "context"

// ReportMessage implements POST /messages/{id}/reports.
func (h MessagingHandlers) ReportMessage(ctx context.Context, request ReportMessageRequestObject) (ReportMessageResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return ReportMessage204Response{}, h.Messaging.ReportMessage(ctx, actor, request.ID, *request.Body)
}

// ListListings implements GET /admin/listings.
func (h MessagingHandlers) ListListings(ctx context.Context, request ListListingsRequestObject) (ListListingsResponseObject, error) {
	listings, err := h.Directory.ListListings(getRequestContext(ctx), request.Params)
	return ListListings200JSONResponse(listings), err
}

// GetListing implements GET /admin/listings/{id}.
func (h MessagingHandlers) GetListing(ctx context.Context, request GetListingRequestObject) (GetListingResponseObject, error) {
	listing, err := h.Directory.GetListing(getRequestContext(ctx), request.ID)
	return GetListing200JSONResponse(listing), err
}

// ReviewListing implements POST /admin/listings/{id}/review.
func (h MessagingHandlers) ReviewListing(ctx context.Context, request ReviewListingRequestObject) (ReviewListingResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return ReviewListing204Response{}, h.Directory.ReviewListing(ctx, actor, request.ID, *request.Body)
}

// ListMessageReports implements GET /admin/message-reports.
func (h MessagingHandlers) ListMessageReports(ctx context.Context, request ListMessageReportsRequestObject) (ListMessageReportsResponseObject, error) {
	reports, err := h.Messaging.ListMessageReports(getRequestContext(ctx), request.Params)
	return ListMessageReports200JSONResponse(reports), err
}

// GetMessageReport implements GET /admin/message-reports/{id}.
func (h MessagingHandlers) GetMessageReport(ctx context.Context, request GetMessageReportRequestObject) (GetMessageReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	detail, err := h.Messaging.ReadMessageReport(ctx, actor, request.ID)
	return GetMessageReport200JSONResponse(detail), err
}

// DecideMessageReport implements POST /admin/message-reports/{id}/decision.
func (h MessagingHandlers) DecideMessageReport(ctx context.Context, request DecideMessageReportRequestObject) (DecideMessageReportResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DecideMessageReport204Response{}, h.Messaging.DecideMessageReport(ctx, actor, request.ID, *request.Body)
}

// ListSuspensions implements GET /admin/suspensions.
func (h MessagingHandlers) ListSuspensions(ctx context.Context, request ListSuspensionsRequestObject) (ListSuspensionsResponseObject, error) {
	suspensions, err := h.Messaging.ListSuspensions(getRequestContext(ctx), request.Params)
	return ListSuspensions200JSONResponse(suspensions), err
}

// LiftSuspension implements DELETE /admin/suspensions/{id}.
func (h MessagingHandlers) LiftSuspension(ctx context.Context, request LiftSuspensionRequestObject) (LiftSuspensionResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return LiftSuspension204Response{}, h.Messaging.LiftSuspension(ctx, actor, request.ID)
}

// ListModerationLog implements GET /admin/moderation-log.
func (h MessagingHandlers) ListModerationLog(ctx context.Context, request ListModerationLogRequestObject) (ListModerationLogResponseObject, error) {
	entries, err := h.ModerationLog.ListEntries(getRequestContext(ctx), request.Params)
	return ListModerationLog200JSONResponse(entries), err
}
