package inspection

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

func loadResponse(tx *gorm.DB, actor model.User, id uuid.UUID) (api.Inspection, error) {
	inspection, err := loadVisible(tx, actor, id)
	if err != nil {
		return api.Inspection{}, err
	}
	return buildResponse(tx, inspection)
}

func buildResponse(tx *gorm.DB, inspection model.Inspection) (api.Inspection, error) {
	responses, err := buildResponses(tx, []model.Inspection{inspection})
	if err != nil {
		return api.Inspection{}, err
	}
	return responses[0], nil
}

func buildResponses(tx *gorm.DB, inspections []model.Inspection) ([]api.Inspection, error) {
	siteIDByPhoto, err := loadPhotoSiteIDs(tx, inspections)
	if err != nil {
		return nil, err
	}
	responses := make([]api.Inspection, len(inspections))
	for index, inspection := range inspections {
		missingPhotoIDs := slices.DeleteFunc(inspection.ListPhotoIDs(), func(photoID uuid.UUID) bool {
			return siteIDByPhoto[photoID] == inspection.SiteID
		})
		responses[index] = convertInspection(inspection, missingPhotoIDs)
	}
	return responses, nil
}

// loadPhotoSiteIDs returns the site of each uploaded photo that the inspections refer to.
func loadPhotoSiteIDs(tx *gorm.DB, inspections []model.Inspection) (map[uuid.UUID]uuid.UUID, error) {
	var photoIDs []uuid.UUID
	for _, inspection := range inspections {
		photoIDs = append(photoIDs, inspection.ListPhotoIDs()...)
	}
	if len(photoIDs) == 0 {
		return map[uuid.UUID]uuid.UUID{}, nil
	}
	var photos []model.Photo
	if err := tx.Select("id", "site_id").Where("id = ANY(?)", database.Array(photoIDs)).Find(&photos).Error; err != nil {
		return nil, fmt.Errorf("look up %d photos: %w", len(photoIDs), err)
	}
	siteIDByPhoto := make(map[uuid.UUID]uuid.UUID, len(photos))
	for _, photo := range photos {
		siteIDByPhoto[photo.ID] = photo.SiteID
	}
	return siteIDByPhoto, nil
}

func convertInspection(inspection model.Inspection, missingPhotoIDs []uuid.UUID) api.Inspection {
	return api.Inspection{
		ID:              inspection.ID,
		Version:         inspection.Version,
		SiteID:          inspection.SiteID,
		InstallationID:  inspection.InstallationID,
		Date:            api.Date{Time: inspection.Date},
		Kind:            inspection.Kind,
		State:           inspection.State,
		FinishedAt:      inspection.FinishedAt,
		Items:           inspection.Items,
		Defects:         inspection.Defects,
		Instrument:      inspection.Instrument,
		AccompaniedBy:   inspection.AccompaniedBy,
		Note:            inspection.Note,
		Verdict:         inspection.Verdict,
		IsPartial:       inspection.IsPartial,
		EarthOhm:        inspection.EarthOhm,
		MissingPhotoIds: missingPhotoIDs,
		AuthorID:        inspection.AuthorID,
		AuthorName:      inspection.AuthorName,
		UpdatedAt:       inspection.UpdatedAt,
	}
}
