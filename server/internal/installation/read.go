package installation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
	"fulmara/internal/schedule"
)

const historyLimit = 100

// GetInstallation returns one installation.
func (s *Service) GetInstallation(ctx context.Context, actor model.User, id uuid.UUID) (api.Installation, error) {
	return loadResponse(s.DB.WithContext(ctx), actor, id)
}

// ListInstallations returns a page of the installations that the actor can read, ordered by id.
func (s *Service) ListInstallations(ctx context.Context, actor model.User, params api.ListInstallationsParams) (api.InstallationPage, error) {
	db := s.DB.WithContext(ctx)
	request, err := page.Parse[uuid.UUID](params.Limit, params.Cursor)
	if err != nil {
		return api.InstallationPage{}, err
	}
	query, err := access.QueryVisibleRecords(db, actor, "installations", params.SiteID, nil)
	if err != nil {
		return api.InstallationPage{}, err
	}
	if request.After != nil {
		query = query.Where("id > ?", *request.After)
	}
	var rows []model.Installation
	if err := query.Order("id").Limit(request.QueryLimit()).Find(&rows).Error; err != nil {
		return api.InstallationPage{}, fmt.Errorf("list installations of user %s: %w", actor.ID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row model.Installation) uuid.UUID { return row.ID })
	items, err := buildResponses(db, rows)
	return api.InstallationPage{Items: items, NextCursor: nextCursor}, err
}

// GetHistory returns the latest earth resistance and counter readings, oldest first.
func (s *Service) GetHistory(ctx context.Context, actor model.User, id uuid.UUID) (api.InstallationHistory, error) {
	db := s.DB.WithContext(ctx)
	_, site, err := access.RequireInstallation(db, actor, id, access.Read)
	if err != nil {
		return api.InstallationHistory{}, err
	}
	var inspections []model.Inspection
	err = queryFinalInspections(db, id).Select("date", "items").Where("earth_ohm IS NOT NULL").
		Order("date DESC, finished_at DESC").Limit(historyLimit).Find(&inspections).Error
	if err != nil {
		return api.InstallationHistory{}, fmt.Errorf("list earth readings of installation %s: %w", id, err)
	}
	var counterRows []model.CounterReading
	err = db.Where("installation_id = ?", id).
		Order("read_at DESC, value DESC").Limit(historyLimit).Find(&counterRows).Error
	if err != nil {
		return api.InstallationHistory{}, fmt.Errorf("list counter readings of installation %s: %w", id, err)
	}

	earthReadings := []api.EarthReading{}
	for _, inspection := range slices.Backward(inspections) {
		earthReadings = append(earthReadings, inspection.ListEarthReadings()...)
	}
	counterReadings := []api.CounterReading{}
	for _, row := range slices.Backward(counterRows) {
		date := api.Date{Time: schedule.GetToday(row.ReadAt, site.TimeZone)}
		counterReadings = append(counterReadings, api.CounterReading{Date: date, ReadAt: row.ReadAt, Value: row.Value, Source: row.Source})
	}
	return api.InstallationHistory{EarthReadings: earthReadings, CounterReadings: counterReadings}, nil
}
