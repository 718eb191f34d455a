package httpapi

import "context"

// ListSensors implements GET /installations/{id}/sensors.
func (h MonitoringHandlers) ListSensors(ctx context.Context, request ListSensorsRequestObject) (ListSensorsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	sensors, err := h.Sensors.ListSensors(ctx, actor, request.ID, request.Params)
	return ListSensors200JSONResponse(sensors), err
}

// PairSensor implements POST /installations/{id}/sensors.
func (h MonitoringHandlers) PairSensor(ctx context.Context, request PairSensorRequestObject) (PairSensorResponseObject, error) {
	ctx, actor := getCaller(ctx)
	pairing, isRepeat, err := h.Sensors.PairSensor(ctx, actor, request.ID, *request.Body)
	if isRepeat {
		return PairSensor200JSONResponse(pairing), err
	}
	return PairSensor201JSONResponse(pairing), err
}

// GetSensor implements GET /sensors/{id}.
func (h MonitoringHandlers) GetSensor(ctx context.Context, request GetSensorRequestObject) (GetSensorResponseObject, error) {
	ctx, actor := getCaller(ctx)
	history, err := h.Sensors.GetSensor(ctx, actor, request.ID)
	return GetSensor200JSONResponse(history), err
}

// UpdateSensor implements PUT /sensors/{id}.
func (h MonitoringHandlers) UpdateSensor(ctx context.Context, request UpdateSensorRequestObject) (UpdateSensorResponseObject, error) {
	ctx, actor := getCaller(ctx)
	sensor, err := h.Sensors.UpdateSensor(ctx, actor, request.ID, request.Params.IdempotencyKey, *request.Body)
	return UpdateSensor200JSONResponse(sensor), err
}

// RevokeSensor implements DELETE /sensors/{id}.
func (h MonitoringHandlers) RevokeSensor(ctx context.Context, request RevokeSensorRequestObject) (RevokeSensorResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return RevokeSensor204Response{}, h.Sensors.RevokeSensor(ctx, actor, request.ID)
}

// IngestSensorReadings implements POST /ingest/sensor-readings.
func (h MonitoringHandlers) IngestSensorReadings(ctx context.Context, request IngestSensorReadingsRequestObject) (IngestSensorReadingsResponseObject, error) {
	result, err := h.Sensors.IngestPayload(getRequestContext(ctx), getBearerToken(getGinContext(ctx)), *request.Body)
	return IngestSensorReadings200JSONResponse(result), err
}

// IngestThingsStackUplink implements POST /ingest/things-stack-uplinks.
func (h MonitoringHandlers) IngestThingsStackUplink(ctx context.Context, request IngestThingsStackUplinkRequestObject) (IngestThingsStackUplinkResponseObject, error) {
	result, err := h.Sensors.IngestUplink(getRequestContext(ctx), getBearerToken(getGinContext(ctx)), *request.Body)
	return IngestThingsStackUplink200JSONResponse(result), err
}
