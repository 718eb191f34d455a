package httpapi

import (
	"context"
)

// RequestPasswordReset implements POST /auth/password-resets.
func (h AuthHandlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(getRequestContext(ctx), request.Body.Email, getGinContext(ctx).ClientIP())
}

// ResetPassword implements POST /auth/password-resets/confirm.
func (h AuthHandlers) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	session, err := h.Accounts.ResetPassword(getRequestContext(ctx), *request.Body, getGinContext(ctx).ClientIP())
	return ResetPassword200JSONResponse(session), err
}

// ChangePassword implements PUT /me/password.
func (h AuthHandlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Accounts.ChangePassword(getRequestContext(ctx), getIdentity(ctx), *request.Body)
}

// DeleteAccount implements DELETE /me.
func (h AuthHandlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, actor, request.Body.Password)
}

// RequestEmailChange implements POST /me/email-changes.
func (h AuthHandlers) RequestEmailChange(ctx context.Context, request RequestEmailChangeRequestObject) (RequestEmailChangeResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return RequestEmailChange204Response{}, h.Accounts.RequestEmailChange(ctx, actor, *request.Body)
}

// ChangeEmail implements POST /me/email-changes/confirm.
func (h AuthHandlers) ChangeEmail(ctx context.Context, request ChangeEmailRequestObject) (ChangeEmailResponseObject, error) {
	ctx, actor := getCaller(ctx)
	profile, err := h.Accounts.ChangeEmail(ctx, actor, request.Body.Code)
	return ChangeEmail200JSONResponse(profile), err
}
