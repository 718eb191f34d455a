package httpapi

import "context"

// ListCompanyMembers implements GET /company/members.
func (h AccountHandlers) ListCompanyMembers(ctx context.Context, _ ListCompanyMembersRequestObject) (ListCompanyMembersResponseObject, error) {
	ctx, actor := getCaller(ctx)
	members, err := h.Companies.ListMembers(ctx, actor)
	return ListCompanyMembers200JSONResponse(members), err
}

// UpdateCompanyMember implements PUT /company/members/{id}.
func (h AccountHandlers) UpdateCompanyMember(ctx context.Context, request UpdateCompanyMemberRequestObject) (UpdateCompanyMemberResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return UpdateCompanyMember204Response{}, h.Companies.ChangeRole(ctx, actor, request.ID, request.Body.Role)
}

// RemoveCompanyMember implements DELETE /company/members/{id}.
func (h AccountHandlers) RemoveCompanyMember(ctx context.Context, request RemoveCompanyMemberRequestObject) (RemoveCompanyMemberResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return RemoveCompanyMember204Response{}, h.Companies.RemoveMember(ctx, actor, request.ID, request.Params.SuccessorID)
}

// HandOverCompany implements POST /company/members/{id}/handover.
func (h AccountHandlers) HandOverCompany(ctx context.Context, request HandOverCompanyRequestObject) (HandOverCompanyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return HandOverCompany204Response{}, h.Companies.HandOverCompany(ctx, actor, request.ID)
}

// ListAssignments implements GET /company/members/{id}/assignments.
func (h AccountHandlers) ListAssignments(ctx context.Context, request ListAssignmentsRequestObject) (ListAssignmentsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	sites, err := h.Companies.ListAssignments(ctx, actor, request.ID, request.Params)
	return ListAssignments200JSONResponse(sites), err
}

// ChangeAssignments implements POST /company/members/{id}/assignments.
func (h AccountHandlers) ChangeAssignments(ctx context.Context, request ChangeAssignmentsRequestObject) (ChangeAssignmentsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return ChangeAssignments204Response{}, h.Companies.ChangeAssignments(ctx, actor, request.ID, *request.Body)
}
