package sensor

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// Each subquery reads a fixed number of index entries, however often the sensor reports.
const chartReadingsQuery = `
	SELECT kinds.kind, readings.read_at AS time, readings.value
	FROM unnest(ARRAY['strike_count', 'earth_ohm', 'fault']) AS kinds (kind), LATERAL (
		(SELECT read_at, value FROM sensor_readings
		 WHERE sensor_id = @id AND kind = kinds.kind ORDER BY read_at DESC LIMIT 24)
		UNION
		SELECT daily.* FROM generate_series(1, 90) AS day_count, LATERAL (
			SELECT read_at, value FROM sensor_readings
			WHERE sensor_id = @id AND kind = kinds.kind
				AND read_at >= CAST(@now AS timestamptz) - day_count * interval '24 hours'
			ORDER BY read_at LIMIT 1
		) AS daily
	) AS readings
	ORDER BY time, kinds.kind, readings.value`

// ListSensors returns the sensors of an installation, oldest first.
func (s *Service) ListSensors(ctx context.Context, actor model.User, installationID uuid.UUID, params api.ListSensorsParams) (api.SensorPage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.SensorPage{}, err
	}
	db := s.DB.WithContext(ctx)
	if _, _, err := access.RequireInstallation(db, actor, installationID, access.Read); err != nil {
		return api.SensorPage{}, err
	}
	query := queryActiveSensors(db, installationID)
	if request.After != nil {
		query = query.Where("(created_at, id) > (?, ?)", request.After.Time, request.After.ID)
	}
	var sensors []model.Sensor
	if err := query.Order("created_at, id").Limit(request.QueryLimit()).Find(&sensors).Error; err != nil {
		return api.SensorPage{}, fmt.Errorf("list sensors of installation %s: %w", installationID, err)
	}
	sensors, nextCursor := page.Trim(request, sensors, func(sensor model.Sensor) page.TimeKey {
		return page.TimeKey{Time: sensor.CreatedAt, ID: sensor.ID}
	})
	items := make([]api.Sensor, len(sensors))
	for index, sensor := range sensors {
		items[index] = s.convertSensor(sensor)
	}
	return api.SensorPage{Items: items, NextCursor: nextCursor}, nil
}

// GetSensor returns a sensor with a bounded sample of its readings.
func (s *Service) GetSensor(ctx context.Context, actor model.User, id uuid.UUID) (api.SensorHistory, error) {
	db := s.DB.WithContext(ctx)
	sensor, err := loadSensor(db, id)
	if err != nil {
		return api.SensorHistory{}, err
	}
	if _, err := access.RequireSite(db, actor, sensor.SiteID, access.Read); err != nil {
		return api.SensorHistory{}, err
	}
	readings := []api.SensorReading{}
	if err := db.Raw(chartReadingsQuery, map[string]any{"id": id, "now": s.Clock.Now()}).Scan(&readings).Error; err != nil {
		return api.SensorHistory{}, fmt.Errorf("list readings of sensor %s: %w", id, err)
	}
	return api.SensorHistory{Sensor: s.convertSensor(sensor), Readings: readings}, nil
}

func queryActiveSensors(tx *gorm.DB, installationID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Sensor{}).Where("installation_id = ? AND revoked_at IS NULL", installationID)
}

func (s *Service) convertSensor(sensor model.Sensor) api.Sensor {
	ingestPath := "/ingest/sensor-readings"
	if sensor.DeviceEUI != nil {
		ingestPath = "/ingest/things-stack-uplinks"
	}
	return api.Sensor{
		ID: sensor.ID, Version: sensor.Version, SiteID: sensor.SiteID, InstallationID: sensor.InstallationID,
		Name: sensor.Name, DeviceEui: sensor.DeviceEUI, IngestURL: strings.TrimSuffix(s.PublicURL, "/") + ingestPath,
		CountField: sensor.CountField, EarthField: sensor.EarthField, FaultField: sensor.FaultField,
		StrikeCount: sensor.StrikeCount, EarthOhm: sensor.EarthOhm,
		LastSeenAt: sensor.LastSeenAt, LastTestedAt: sensor.LastTestedAt, UnmatchedFields: sensor.UnmatchedFields,
		FaultReason: sensor.FaultReason, FaultSince: sensor.FaultSince,
	}
}
