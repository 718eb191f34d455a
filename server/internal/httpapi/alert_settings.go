package httpapi

import "context"

// GetAlertChannels implements GET /me/alert-channels.
func (h AlertHandlers) GetAlertChannels(ctx context.Context, _ GetAlertChannelsRequestObject) (GetAlertChannelsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	settings, err := h.Alerts.GetChannels(ctx, actor)
	return GetAlertChannels200JSONResponse(settings), err
}

// UpdateAlertChannels implements PUT /me/alert-channels.
func (h AlertHandlers) UpdateAlertChannels(ctx context.Context, request UpdateAlertChannelsRequestObject) (UpdateAlertChannelsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	settings, err := h.Alerts.UpdateChannels(ctx, actor, *request.Body)
	return UpdateAlertChannels200JSONResponse(settings), err
}

// SendTestAlert implements POST /me/test-alert.
func (h AlertHandlers) SendTestAlert(ctx context.Context, _ SendTestAlertRequestObject) (SendTestAlertResponseObject, error) {
	ctx, actor := getCaller(ctx)
	result, err := h.Alerts.SendTestAlert(ctx, actor)
	return SendTestAlert200JSONResponse(result), err
}

// RegisterPushDevice implements PUT /me/push-device.
func (h AlertHandlers) RegisterPushDevice(ctx context.Context, request RegisterPushDeviceRequestObject) (RegisterPushDeviceResponseObject, error) {
	return RegisterPushDevice204Response{}, h.Alerts.RegisterDevice(getRequestContext(ctx), getIdentity(ctx).SessionID, request.Body.Name)
}

// UnregisterPushDevice implements DELETE /me/push-device.
func (h AlertHandlers) UnregisterPushDevice(ctx context.Context, _ UnregisterPushDeviceRequestObject) (UnregisterPushDeviceResponseObject, error) {
	return UnregisterPushDevice204Response{}, h.Alerts.UnregisterDevice(getRequestContext(ctx), getIdentity(ctx).SessionID)
}

// UpdateAlertRadius implements PUT /alert-radius.
func (h AlertHandlers) UpdateAlertRadius(ctx context.Context, request UpdateAlertRadiusRequestObject) (UpdateAlertRadiusResponseObject, error) {
	ctx, actor := getCaller(ctx)
	siteCount, err := h.Alerts.UpdateRadius(ctx, actor, *request.Body)
	return UpdateAlertRadius200JSONResponse{SiteCount: siteCount}, err
}
