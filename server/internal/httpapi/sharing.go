package httpapi

import "context"

// DeleteSite implements DELETE /sites/{id}.
func (h AccountHandlers) DeleteSite(ctx context.Context, request DeleteSiteRequestObject) (DeleteSiteResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteSite204Response{}, h.Sharing.DeleteSite(ctx, actor, request.ID)
}

// ListSiteMembers implements GET /sites/{id}/members.
func (h AccountHandlers) ListSiteMembers(ctx context.Context, request ListSiteMembersRequestObject) (ListSiteMembersResponseObject, error) {
	ctx, actor := getCaller(ctx)
	members, err := h.Sharing.ListSiteMembers(ctx, actor, request.ID, request.Params)
	return ListSiteMembers200JSONResponse(members), err
}

// RemoveSiteMember implements DELETE /sites/{id}/members/{userId}.
func (h AccountHandlers) RemoveSiteMember(ctx context.Context, request RemoveSiteMemberRequestObject) (RemoveSiteMemberResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return RemoveSiteMember204Response{}, h.Sharing.RemoveSiteMember(ctx, actor, request.ID, request.UserID)
}

// AppointCompany implements PUT /sites/{id}/company.
func (h AccountHandlers) AppointCompany(ctx context.Context, request AppointCompanyRequestObject) (AppointCompanyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return AppointCompany204Response{}, h.Sharing.AppointCompany(ctx, actor, request.ID, request.Body.CompanyID)
}

// EndAppointment implements DELETE /sites/{id}/company.
func (h AccountHandlers) EndAppointment(ctx context.Context, request EndAppointmentRequestObject) (EndAppointmentResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return EndAppointment204Response{}, h.Sharing.EndAppointment(ctx, actor, request.ID)
}
