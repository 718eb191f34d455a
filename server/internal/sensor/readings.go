package sensor

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/counter"
	"fulmara/internal/model"
	"fulmara/internal/schedule"
)

// stateUpdate changes the state of one locked sensor. The caller saves the sensor.
type stateUpdate struct {
	tx           *gorm.DB
	now          time.Time
	sensor       model.Sensor
	installation model.Installation
}

// beginUpdate locks the installation before the sensor, as pairing and deletion do.
func beginUpdate(tx *gorm.DB, sensor model.Sensor, now time.Time) (*stateUpdate, error) {
	if err := alerting.Lock(tx); err != nil {
		return nil, err
	}
	update := &stateUpdate{tx: tx, now: now}
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&update.installation, "id = ?", sensor.InstallationID).Error
	if err != nil {
		return nil, fmt.Errorf("lock installation %s: %w", sensor.InstallationID, err)
	}
	update.sensor, err = lockSensor(tx, sensor.ID)
	return update, err
}

func (u *stateUpdate) applyReadings(readings []model.SensorReading) error {
	u.sensor.LastSeenAt = &u.now
	for _, reading := range readings {
		isLatest, err := insertReading(u.tx, reading)
		if err != nil {
			return err
		}
		if !isLatest {
			continue
		}
		switch reading.Kind {
		case api.SensorReadingKindEarthOhm:
			u.sensor.EarthOhm = &reading.Value
		case api.SensorReadingKindFault:
			u.sensor.IsFaultReported = reading.Value != 0
		case api.SensorReadingKindStrikeCount:
			if err := u.applyCount(int(reading.Value), reading.ReadAt); err != nil {
				return err
			}
		}
	}
	return u.updateFault()
}

// insertReading reports whether the reading is new and the latest of its kind. A repeated or late
// count would otherwise look like a reset, and the next one like a strike.
func insertReading(tx *gorm.DB, reading model.SensorReading) (isLatest bool, err error) {
	err = tx.Raw(`
		INSERT INTO sensor_readings AS inserted (kind, sensor_id, read_at, value) VALUES (?, ?, ?, ?)
		ON CONFLICT DO NOTHING
		RETURNING NOT EXISTS (
			SELECT FROM sensor_readings WHERE sensor_id = inserted.sensor_id AND kind = inserted.kind AND read_at > inserted.read_at)`,
		reading.Kind, reading.SensorID, reading.ReadAt, reading.Value).Scan(&isLatest).Error
	if err != nil {
		return false, fmt.Errorf("insert %s reading of sensor %s: %w", reading.Kind, reading.SensorID, err)
	}
	return isLatest, nil
}

// applyCount treats the count as cumulative: the first one is a baseline, and a lower one is a reset.
func (u *stateUpdate) applyCount(count int, readAt time.Time) error {
	previousCount := u.sensor.StrikeCount
	if previousCount != nil && count == *previousCount {
		return nil
	}
	u.sensor.StrikeCount = &count
	reading := model.CounterReading{InstallationID: u.installation.ID, ReadAt: readAt, Value: count, Source: api.CounterReadingSourceSensor}
	if err := counter.RecordReading(u.tx, reading); err != nil {
		return err
	}
	if previousCount == nil || count < *previousCount {
		return nil
	}
	if err := schedule.RecordCounterIncrease(u.tx, u.installation.ID, readAt); err != nil {
		return err
	}
	_, err := alerting.RecordEvents(u.tx, []model.SiteEvent{{
		SiteID: u.sensor.SiteID, Kind: api.SiteEventKindSensorReading, OccurredAt: readAt,
		Details: api.SiteEventDetails{CounterIncrease: &api.CounterIncreaseDetails{
			InstallationID: u.installation.ID, InstallationName: u.installation.Name, Increase: count - *previousCount, CounterReading: count,
		}},
	}})
	return err
}
