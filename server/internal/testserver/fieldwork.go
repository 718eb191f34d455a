package testserver

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/schedule"
)

// NewInstallationInput returns a valid ESE rod, whose checklist has all five items.
func NewInstallationInput(siteID uuid.UUID) api.InstallationInput {
	return api.InstallationInput{SiteID: siteID, Standard: api.InstallationStandardNfC17102, Type: api.InstallationTypeEseRod}
}

// CreateInstallation creates NewInstallationInput's installation after applying the changes.
func (c *Client) CreateInstallation(siteID uuid.UUID, changes ...func(*api.InstallationInput)) api.Installation {
	c.Server.T.Helper()
	input := NewInstallationInput(siteID)
	for _, applyChange := range changes {
		applyChange(&input)
	}
	return Decode[api.Installation](c.Post("/installations", input), http.StatusCreated)
}

// GetInstallation returns an installation that the user can read.
func (c *Client) GetInstallation(id uuid.UUID) api.Installation {
	c.Server.T.Helper()
	return Decode[api.Installation](c.Get("/installations/"+id.String()), http.StatusOK)
}

// NewInspectionInput returns a final, complete inspection of today with every item ok, after applying the changes.
func (s *Server) NewInspectionInput(installationID uuid.UUID, changes ...func(*api.InspectionInput)) api.InspectionInput {
	input := api.InspectionInput{
		InstallationID: installationID,
		Date:           api.Date{Time: schedule.GetToday(s.Clock.Now(), "UTC")},
		Kind:           api.InspectionKindComplete,
		State:          api.InspectionStateFinal,
		Items: []api.InspectionItem{
			{Key: api.InspectionItemKeyDownConductors, Verdict: new(api.ItemVerdictOk)},
			{Key: api.InspectionItemKeyEarthResistance, Verdict: new(api.ItemVerdictOk), Value: new(6.4)},
			{Key: api.InspectionItemKeyCounter, Verdict: new(api.ItemVerdictOk)},
			{Key: api.InspectionItemKeyRodHead, Verdict: new(api.ItemVerdictOk)},
			{Key: api.InspectionItemKeySpd, Verdict: new(api.ItemVerdictOk)},
		},
	}
	for _, applyChange := range changes {
		applyChange(&input)
	}
	return input
}

// WithItem replaces the inspection item that has the same key.
func WithItem(item api.InspectionItem) func(*api.InspectionInput) {
	return func(input *api.InspectionInput) {
		index := slices.IndexFunc(input.Items, func(other api.InspectionItem) bool { return other.Key == item.Key })
		input.Items[index] = item
	}
}

// WithFailedItem gives one inspection item the verdict "fail".
func WithFailedItem(key api.InspectionItemKey) func(*api.InspectionInput) {
	return WithItem(api.InspectionItem{Key: key, Verdict: new(api.ItemVerdictFail)})
}

// WithDraftState makes the inspection a draft.
func WithDraftState(input *api.InspectionInput) {
	input.State = api.InspectionStateDraft
}

// CreateInspection creates NewInspectionInput's inspection.
func (c *Client) CreateInspection(installationID uuid.UUID, changes ...func(*api.InspectionInput)) api.Inspection {
	c.Server.T.Helper()
	return Decode[api.Inspection](c.Post("/inspections", c.Server.NewInspectionInput(installationID, changes...)), http.StatusCreated)
}

// ListDefects returns the first page of a site's defects.
func (c *Client) ListDefects(siteID uuid.UUID) []api.Defect {
	c.Server.T.Helper()
	return Decode[api.DefectPage](c.Get("/defects?siteId="+siteID.String()), http.StatusOK).Items
}

// UploadPhoto sends content as the photo with the given id.
func (c *Client) UploadPhoto(siteID, photoID uuid.UUID, content []byte) *Response {
	c.Server.T.Helper()
	return c.Upload(http.MethodPost, fmt.Sprintf("/photos?siteId=%s&id=%s", siteID, photoID), nil, "photo.jpg", content)
}

// CreatePhoto uploads a small JPEG.
func (c *Client) CreatePhoto(siteID uuid.UUID) api.Photo {
	c.Server.T.Helper()
	return Decode[api.Photo](c.UploadPhoto(siteID, uuid.New(), picturetest.CreateJPEG(c.Server.T, 64, 48)), http.StatusCreated)
}
