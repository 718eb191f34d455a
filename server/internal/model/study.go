package model

import (
	"encoding/json"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Study is a stored calculation. It is never updated or recomputed.
type Study struct {
	ID          uuid.UUID
	SiteID      uuid.UUID
	Name        *string
	Kind        api.StudyKind
	Calculation api.StudyCalculation `gorm:"serializer:json"`
	// SiteLengthM, SiteWidthM and SiteHeightM are the site's dimensions when the study was stored.
	SiteLengthM *float64
	SiteWidthM  *float64
	SiteHeightM *float64
	AuthorID    *uuid.UUID
	AuthorName  string
	CreatedAt   time.Time

	// Site is set only by a query that joins it.
	Site *Site
}

type dimensions struct {
	LengthM *float64 `json:"lengthM"`
	WidthM  *float64 `json:"widthM"`
	HeightM *float64 `json:"heightM"`
}

// HasSiteChanged reports whether the site's dimensions have changed since the study was stored. It
// ignores an edit that only brought the site into line with the study's inputs. Site must be set.
func (s Study) HasSiteChanged() (bool, error) {
	original := dimensions{LengthM: s.SiteLengthM, WidthM: s.SiteWidthM, HeightM: s.SiteHeightM}
	current := dimensions{LengthM: s.Site.LengthM, WidthM: s.Site.WidthM, HeightM: s.Site.HeightM}
	if reflect.DeepEqual(current, original) {
		return false, nil
	}
	var studied struct {
		Inputs dimensions `json:"inputs"`
	}
	if err := s.DecodeCalculation(&studied); err != nil {
		return false, err
	}
	return !reflect.DeepEqual(current, studied.Inputs), nil
}

// DecodeCalculation decodes the calculation's JSON into target, whatever its kind.
func (s Study) DecodeCalculation(target any) error {
	document, err := s.Calculation.MarshalJSON()
	if err != nil {
		return fmt.Errorf("encode calculation of study %s: %w", s.ID, err)
	}
	if err := json.Unmarshal(document, target); err != nil {
		return fmt.Errorf("decode calculation of study %s: %w", s.ID, err)
	}
	return nil
}
