package sensor

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
)

const silenceTimeout = 48 * time.Hour

// updateFault follows a message with readings, which ends a silence.
func (u *stateUpdate) updateFault() error {
	sensor := &u.sensor
	isEarthAboveLimit := optional.GetOr(sensor.EarthOhm, 0) > model.EarthLimitOhm
	wasSilent := optional.GetOr(sensor.FaultReason, "") == api.SensorFaultReasonSilence
	if wasSilent || (!sensor.IsFaultReported && !isEarthAboveLimit) {
		sensor.FaultReason, sensor.FaultSince = nil, nil
	}
	switch {
	case isEarthAboveLimit:
		return u.setFault(api.SensorFaultReasonEarthResistance)
	case sensor.IsFaultReported:
		return u.setFault(api.SensorFaultReasonReported)
	default:
		return nil
	}
}

// setFault alerts only when the sensor had no fault.
func (u *stateUpdate) setFault(reason api.SensorFaultReason) error {
	u.sensor.FaultReason = &reason
	if u.sensor.FaultSince != nil {
		return nil
	}
	u.sensor.FaultSince = &u.now
	details := api.SensorFaultDetails{InstallationID: u.installation.ID, InstallationName: u.installation.Name, Reason: reason}
	if reason == api.SensorFaultReasonEarthResistance {
		details.EarthOhm = u.sensor.EarthOhm
	}
	return alerting.CreateAlerts(u.tx, u.now, []model.SiteEvent{{
		SiteID: u.sensor.SiteID, Kind: api.SiteEventKindSensorFault, OccurredAt: u.now, Details: api.SiteEventDetails{SensorFault: &details},
	}})
}

// DetectSilentSensors sets a fault on each sensor that has sent no reading for 48 hours.
func (s *Service) DetectSilentSensors(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	cutoffTime := now.Add(-silenceTimeout)
	var sensors []model.Sensor
	err := db.Find(&sensors, "revoked_at IS NULL AND fault_since IS NULL AND coalesce(last_seen_at, created_at) <= ?", cutoffTime).Error
	if err != nil {
		return fmt.Errorf("list silent sensors: %w", err)
	}
	for _, sensor := range sensors {
		err = errors.Join(err, db.Transaction(func(tx *gorm.DB) error {
			update, err := beginUpdate(tx, sensor, now)
			if err != nil {
				return err
			}
			if hasJustReported := optional.GetOr(update.sensor.LastSeenAt, cutoffTime).After(cutoffTime); hasJustReported {
				return nil
			}
			if err := update.setFault(api.SensorFaultReasonSilence); err != nil {
				return err
			}
			return saveSensor(tx, update.sensor)
		}))
	}
	return err
}
