package sensor

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/ratelimit"
)

const readingRetention = 365 * 24 * time.Hour

var messageRule = ratelimit.Rule{Name: "sensor_message", MaxCount: 1000, Window: time.Hour}

// message is one report of a sensor, in either format.
type message struct {
	payload     api.SensorPayload
	readAt      time.Time
	isSimulated bool
}

// IngestPayload stores the readings of a plain JSON message.
func (s *Service) IngestPayload(ctx context.Context, key string, payload api.SensorPayload) (api.SensorIngestResult, error) {
	sensor, err := s.authenticateSensor(ctx, key)
	if err != nil {
		return api.SensorIngestResult{}, err
	}
	readAt := s.Clock.Now()
	if rawTime := payload["time"]; rawTime != nil {
		if readAt, err = time.Parse(time.RFC3339, fmt.Sprint(rawTime)); err != nil {
			return api.SensorIngestResult{}, apperror.InvalidField("time", "sensor_time")
		}
	}
	result, err := s.ingestMessage(ctx, sensor, message{payload: payload, readAt: readAt})
	if err == nil && result.ReadingCount == 0 {
		fieldNames := []string{sensor.CountField, sensor.EarthField, sensor.FaultField}
		return result, apperror.Invalid("sensor_no_reading").With("Fields", strings.Join(fieldNames, ", "))
	}
	return result, err
}

// IngestUplink stores the readings of a message from The Things Stack. Its webhooks send the
// messages of every device of an application, so those of other devices are not errors.
func (s *Service) IngestUplink(ctx context.Context, key string, uplink api.ThingsStackMessage) (api.SensorIngestResult, error) {
	sensor, err := s.authenticateSensor(ctx, key)
	if err != nil {
		return api.SensorIngestResult{}, err
	}
	if sensor.DeviceEUI == nil {
		return api.SensorIngestResult{}, apperror.Invalid("sensor_has_no_eui")
	}
	if uplink.UplinkMessage == nil || !strings.EqualFold(uplink.EndDeviceIds.DevEui, *sensor.DeviceEUI) {
		return api.SensorIngestResult{}, nil
	}
	return s.ingestMessage(ctx, sensor, message{
		payload:     optional.GetOr(uplink.UplinkMessage.DecodedPayload, nil),
		readAt:      optional.GetOr(uplink.ReceivedAt, s.Clock.Now()),
		isSimulated: uplink.Simulated,
	})
}

func (s *Service) authenticateSensor(ctx context.Context, key string) (model.Sensor, error) {
	var sensor model.Sensor
	result := s.DB.WithContext(ctx).Find(&sensor, "key_hash = ? AND revoked_at IS NULL", hashKey(key))
	if result.Error != nil {
		return model.Sensor{}, fmt.Errorf("find sensor by key: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Sensor{}, apperror.Unauthenticated("invalid_key")
	}
	return sensor, nil
}

// ingestMessage stores the valid readings even when it reports invalid ones, so that a broken earth
// probe does not hide the fault flag or the counter in the same message.
func (s *Service) ingestMessage(ctx context.Context, sensor model.Sensor, message message) (api.SensorIngestResult, error) {
	if err := s.Limiter.ConsumeAttempt(ctx, messageRule, sensor.ID.String()); err != nil {
		return api.SensorIngestResult{}, err
	}
	now := s.Clock.Now()
	if age := now.Sub(message.readAt); age < -clock.MaxSkew || age > readingRetention {
		return api.SensorIngestResult{}, apperror.InvalidField("time", "sensor_time")
	}
	var readings []model.SensorReading
	var fieldErrors map[string]apperror.FieldError
	// The Things Stack disconnects after 5 seconds and may not retry, so the write outlives the request.
	err := s.DB.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		update, err := beginUpdate(tx, sensor, now)
		if err != nil {
			return err
		}
		readings, fieldErrors = parseReadings(update.sensor, message.payload, message.readAt.Truncate(time.Microsecond))
		update.sensor.UnmatchedFields = nil
		switch {
		case len(readings) == 0:
			// Such a message does not end the silence: a wrong field name must become a fault.
			update.sensor.UnmatchedFields = new(listFieldNames(message.payload))
		case message.isSimulated:
			update.sensor.LastTestedAt = &now
		default:
			if err := update.applyReadings(readings); err != nil {
				return err
			}
		}
		return saveSensor(tx, update.sensor)
	})
	if err == nil && len(fieldErrors) > 0 {
		err = apperror.InvalidFields(fieldErrors)
	}
	return api.SensorIngestResult{ReadingCount: len(readings)}, err
}

// DeleteExpiredReadings removes old raw readings. Counter values and faults stay in the site's history.
func (s *Service) DeleteExpiredReadings(ctx context.Context) error {
	if err := s.DB.WithContext(ctx).Delete(&model.SensorReading{}, "read_at < ?", s.Clock.Now().Add(-readingRetention)).Error; err != nil {
		return fmt.Errorf("delete expired sensor readings: %w", err)
	}
	return nil
}
