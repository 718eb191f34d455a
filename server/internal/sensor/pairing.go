package sensor

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/event"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/plan"
)

const maxSensorsPerInstallation = 10

// PairSensor adds a sensor to an installation, and reports whether the request repeats an applied one.
func (s *Service) PairSensor(ctx context.Context, actor model.User, installationID uuid.UUID, input api.SensorInput) (api.SensorPairing, bool, error) {
	id, key := idempotency.ResolveID(input.ID), generateKey()
	var sensor model.Sensor
	var isRepeat bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if isRepeat, err = idempotency.BeginCreate(tx, actor, id, []any{installationID, input}); err != nil {
			return err
		}
		_, site, err := access.LockInstallation(tx, actor, installationID, access.Edit)
		if err != nil {
			return err
		}
		if isRepeat {
			sensor, err = replaceUnusedKey(tx, id, key)
			return err
		}
		if err := plan.RequireWritableSite(tx, actor, site); err != nil {
			return err
		}
		sensor = model.Sensor{ID: id, SiteID: site.ID, InstallationID: installationID, KeyHash: hashKey(key)}
		if err := applyInput(&sensor, input); err != nil {
			return err
		}
		return insertSensor(tx, sensor)
	})
	return api.SensorPairing{Sensor: s.convertSensor(sensor), Key: key}, isRepeat, err
}

func insertSensor(tx *gorm.DB, sensor model.Sensor) error {
	var sensorCount int64
	if err := queryActiveSensors(tx, sensor.InstallationID).Count(&sensorCount).Error; err != nil {
		return fmt.Errorf("count sensors of installation %s: %w", sensor.InstallationID, err)
	}
	if sensorCount >= maxSensorsPerInstallation {
		return apperror.Conflict("too_many_sensors").With("Max", maxSensorsPerInstallation)
	}
	if err := tx.Create(&sensor).Error; err != nil {
		return fmt.Errorf("create sensor %s: %w", sensor.ID, err)
	}
	return event.PublishSiteChanges(tx, sensor.SiteID)
}

// replaceUnusedKey serves a client that lost the first response, and with it the only copy of the key.
func replaceUnusedKey(tx *gorm.DB, id uuid.UUID, key string) (model.Sensor, error) {
	sensor, err := lockSensor(tx, id)
	if err != nil {
		return model.Sensor{}, err
	}
	if sensor.LastSeenAt != nil {
		return model.Sensor{}, apperror.Conflict("sensor_already_paired")
	}
	sensor.KeyHash = hashKey(key)
	return sensor, saveSensor(tx, sensor)
}

// UpdateSensor replaces a sensor's settings.
func (s *Service) UpdateSensor(ctx context.Context, actor model.User, id uuid.UUID, idempotencyKey *string, input api.SensorInput) (api.Sensor, error) {
	var sensor model.Sensor
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isRepeat, err := idempotency.BeginUpdate(tx, actor, idempotencyKey, id, input)
		if err != nil {
			return err
		}
		if sensor, err = lockSensor(tx, id); err != nil {
			return err
		}
		site, err := access.RequireSite(tx, actor, sensor.SiteID, access.Edit)
		if err != nil || isRepeat {
			return err
		}
		if err := plan.RequireWritableSite(tx, actor, site); err != nil {
			return err
		}
		if err := idempotency.RequireVersion(input.Version, sensor.Version); err != nil {
			return err
		}
		if err := applyInput(&sensor, input); err != nil {
			return err
		}
		return saveSensor(tx, sensor)
	})
	return s.convertSensor(sensor), err
}

// RevokeSensor ends a sensor's key. It also works on a read-only site, whose keys can leak too.
func (s *Service) RevokeSensor(ctx context.Context, actor model.User, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		sensor, err := lockSensor(tx, id)
		if err != nil {
			return err
		}
		if _, err := access.RequireSite(tx, actor, sensor.SiteID, access.Edit); err != nil {
			return err
		}
		sensor.RevokedAt = new(s.Clock.Now())
		return saveSensor(tx, sensor)
	})
}

func applyInput(sensor *model.Sensor, input api.SensorInput) error {
	previous := *sensor
	sensor.Version++
	sensor.Name = strings.TrimSpace(input.Name)
	sensor.CountField = optional.GetOr(input.CountField, string(api.SensorReadingKindStrikeCount))
	sensor.EarthField = optional.GetOr(input.EarthField, string(api.SensorReadingKindEarthOhm))
	sensor.FaultField = optional.GetOr(input.FaultField, string(api.SensorReadingKindFault))
	sensor.UnmatchedFields, sensor.DeviceEUI = nil, nil
	if input.DeviceEui != nil {
		sensor.DeviceEUI = new(strings.ToUpper(*input.DeviceEui))
	}
	clearReplacedReadings(sensor, previous)

	if sensor.EarthField == sensor.CountField {
		return apperror.InvalidField("earthField", "sensor_field_repeated")
	}
	if sensor.FaultField == sensor.CountField || sensor.FaultField == sensor.EarthField {
		return apperror.InvalidField("faultField", "sensor_field_repeated")
	}
	return nil
}

// clearReplacedReadings keeps the value of a former field or device from holding a fault, or from
// making the next count look like an increase.
func clearReplacedReadings(sensor *model.Sensor, previous model.Sensor) {
	isOtherDevice := optional.GetOr(sensor.DeviceEUI, "") != optional.GetOr(previous.DeviceEUI, "")
	if isOtherDevice || sensor.CountField != previous.CountField {
		sensor.StrikeCount = nil
	}
	if isOtherDevice || sensor.EarthField != previous.EarthField {
		sensor.EarthOhm = nil
	}
	if isOtherDevice || sensor.FaultField != previous.FaultField {
		sensor.IsFaultReported = false
	}
}
