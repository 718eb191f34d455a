package report

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/reportpdf"
)

const (
	maxPhotoCount      = 300
	maxConcurrentReads = 8
)

// resolvePhotos returns the requested photos, whose uploads can still arrive, or else the source's preselected ones.
func resolvePhotos(source reportpdf.Source, language api.Language, requested *[]api.PhotoReference) ([]api.PhotoReference, error) {
	if requested == nil {
		return listPreselectedPhotos(source.ListPhotos(language)), nil
	}
	isListed := map[uuid.UUID]bool{}
	for _, reference := range *requested {
		if isListed[reference.ID] {
			return nil, apperror.InvalidField("photos", "listed_twice")
		}
		isListed[reference.ID] = true
	}
	return *requested, nil
}

func listPreselectedPhotos(sourcePhotos []api.ReportSourcePhoto) []api.PhotoReference {
	references := []api.PhotoReference{}
	for _, photo := range sourcePhotos {
		if photo.IsPreselected && len(references) < maxPhotoCount {
			references = append(references, api.PhotoReference{ID: photo.ID, Caption: photo.Caption})
		}
	}
	return references
}

func listSourcePhotos(tx *gorm.DB, siteID uuid.UUID, source reportpdf.Source, language api.Language) ([]api.ReportSourcePhoto, error) {
	photos := source.ListPhotos(language)
	keyByID, err := loadPhotoKeys(tx, siteID, database.Column(photos, func(photo api.ReportSourcePhoto) uuid.UUID { return photo.ID }))
	for index, photo := range photos {
		photos[index].IsUploaded = keyByID[photo.ID] != ""
	}
	return photos, err
}

// listMissingPhotos returns the photos of an inspection and its repairs that are neither uploaded nor in the report.
func listMissingPhotos(tx *gorm.DB, report model.Report, source reportpdf.Source) ([]api.ReportSourcePhoto, error) {
	photos, err := listSourcePhotos(tx, *report.SiteID, source, report.Language)
	return slices.DeleteFunc(photos, func(photo api.ReportSourcePhoto) bool {
		isInReport := slices.ContainsFunc(report.Photos, func(reference api.PhotoReference) bool { return reference.ID == photo.ID })
		return !photo.IsPreselected || photo.IsUploaded || isInReport
	}), err
}

// loadPhotoKeys returns the file key of each of photoIDs, an SQL array, that is uploaded to the site.
func loadPhotoKeys(tx *gorm.DB, siteID uuid.UUID, photoIDs clause.Expression) (map[uuid.UUID]string, error) {
	var photos []model.Photo
	if err := tx.Find(&photos, "site_id = ? AND id = ANY(?)", siteID, photoIDs).Error; err != nil {
		return nil, fmt.Errorf("load photos of site %s: %w", siteID, err)
	}
	keyByID := make(map[uuid.UUID]string, len(photos))
	for _, photo := range photos {
		keyByID[photo.ID] = photo.PrintKey
	}
	return keyByID, nil
}

// readPhotos returns the JPEG of each of the report's photos. Only a draft may lack one, which is then nil.
func (s *Service) readPhotos(ctx context.Context, tx *gorm.DB, report model.Report) ([][]byte, error) {
	photoIDs := database.Column(report.Photos, func(reference api.PhotoReference) uuid.UUID { return reference.ID })
	keyByID, err := loadPhotoKeys(tx, *report.SiteID, photoIDs)
	if err != nil {
		return nil, err
	}
	if missingCount := len(report.Photos) - len(keyByID); missingCount > 0 && report.State != api.ReportStateDraft {
		return nil, apperror.Conflict("report_photos_missing").With("Count", missingCount)
	}

	jpegs := make([][]byte, len(report.Photos))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentReads)
	for index, reference := range report.Photos {
		if key, isUploaded := keyByID[reference.ID]; isUploaded {
			group.Go(func() (err error) {
				jpegs[index], err = s.bucket.ReadAll(ctx, key)
				return err
			})
		}
	}
	if err := group.Wait(); err != nil {
		return nil, fmt.Errorf("read photos of report %s: %w", report.ID, err)
	}
	return jpegs, nil
}
