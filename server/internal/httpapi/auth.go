package httpapi

import (
	"context"

	"fulmara/internal/account"
)

// AuthHandlers serves sessions and the user's profile.
type AuthHandlers struct {
	Accounts *account.Service
}

// SignUp implements POST /auth/signup.
func (h AuthHandlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	// There is no user yet, so a refusal uses the language chosen on the form.
	getGinContext(ctx).Request.Header.Set("Accept-Language", string(request.Body.Language))
	session, err := h.Accounts.SignUp(getRequestContext(ctx), *request.Body, getGinContext(ctx).ClientIP())
	return SignUp201JSONResponse(session), err
}

// SignIn implements POST /auth/login.
func (h AuthHandlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	session, err := h.Accounts.SignIn(getRequestContext(ctx), *request.Body, getGinContext(ctx).ClientIP())
	return SignIn200JSONResponse(session), err
}

// SignOut implements POST /auth/logout.
func (h AuthHandlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Accounts.SignOut(getRequestContext(ctx), getIdentity(ctx))
}

// GetProfile implements GET /me.
func (h AuthHandlers) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	ctx, actor := getCaller(ctx)
	profile, err := h.Accounts.GetProfile(ctx, actor)
	return GetProfile200JSONResponse(profile), err
}

// UpdateProfile implements PUT /me.
func (h AuthHandlers) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	ctx, actor := getCaller(ctx)
	profile, err := h.Accounts.UpdateProfile(ctx, actor, *request.Body)
	return UpdateProfile200JSONResponse(profile), err
}
