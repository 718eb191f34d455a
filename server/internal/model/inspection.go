package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/optional"
)

// EarthLimitOhm is the highest acceptable earth resistance.
const EarthLimitOhm = 10.0

// Inspection is one visit to an installation. Only a draft can change.
type Inspection struct {
	ID             uuid.UUID
	SiteID         uuid.UUID
	InstallationID uuid.UUID
	Date           time.Time
	Kind           api.InspectionKind
	State          api.InspectionState
	Items          []api.InspectionItem `gorm:"serializer:json"`
	// Defects are those that belong to no checklist item.
	Defects       []api.InspectionDefect `gorm:"serializer:json"`
	Instrument    *string
	AccompaniedBy *string
	Note          *string
	EarthOhm      *float64
	Verdict       *api.InspectionVerdict
	IsPartial     bool
	// IsCurrent marks drafts and the last final inspection of each installation.
	IsCurrent  bool
	FinishedAt *time.Time
	AuthorID   *uuid.UUID
	AuthorName string
	Version    int
	CreatedAt  time.Time
	UpdatedAt  time.Time
}

// FindItem returns the item with the given key, and false when there is none.
func (i Inspection) FindItem(key api.InspectionItemKey) (api.InspectionItem, bool) {
	for _, item := range i.Items {
		if item.Key == key {
			return item, true
		}
	}
	return api.InspectionItem{}, false
}

// ListPhotoIDs returns the photos that the items and defects refer to, uploaded or not.
func (i Inspection) ListPhotoIDs() []uuid.UUID {
	var photos []api.PhotoReference
	for _, item := range i.Items {
		photos = append(photos, optional.GetList(item.Photos)...)
	}
	for _, defect := range i.Defects {
		photos = append(photos, optional.GetList(defect.Photos)...)
	}
	photoIDs := make([]uuid.UUID, len(photos))
	for index, photo := range photos {
		photoIDs[index] = photo.ID
	}
	return photoIDs
}

// ListEarthReadings returns the measured test points, or else the item's single value.
func (i Inspection) ListEarthReadings() []api.EarthReading {
	item, _ := i.FindItem(api.InspectionItemKeyEarthResistance)
	date := api.Date{Time: i.Date}
	var readings []api.EarthReading
	for _, measurement := range optional.GetList(item.Measurements) {
		if measurement.ValueOhm != nil {
			readings = append(readings, api.EarthReading{
				Date: date, TestPointID: &measurement.TestPointID, Name: &measurement.Name, ValueOhm: *measurement.ValueOhm,
			})
		}
	}
	if len(readings) == 0 && item.Value != nil {
		return []api.EarthReading{{Date: date, ValueOhm: *item.Value}}
	}
	return readings
}
