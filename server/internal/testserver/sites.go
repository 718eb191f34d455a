package testserver

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

// NewSiteInput returns a valid site in Lyon.
func NewSiteInput() api.SiteInput {
	return api.SiteInput{Name: "Warehouse", Address: "12 rue Garibaldi, 69006 Lyon", Lat: new(45.76), Lng: new(4.85)}
}

// CreateSite creates NewSiteInput's site after applying the changes.
func (c *Client) CreateSite(changes ...func(*api.SiteInput)) api.Site {
	c.Server.T.Helper()
	input := NewSiteInput()
	for _, applyChange := range changes {
		applyChange(&input)
	}
	return Decode[api.Site](c.Post("/sites", input), http.StatusCreated)
}

// GetSite returns a site that the user can read.
func (c *Client) GetSite(siteID uuid.UUID) api.Site {
	c.Server.T.Helper()
	return Decode[api.Site](c.Get("/sites/"+siteID.String()), http.StatusOK)
}

// AddSiteMember gives the user the professional, viewer or customer role without an invitation.
func (s *Server) AddSiteMember(siteID uuid.UUID, member *Client, role api.SiteRole) {
	s.T.Helper()
	if role == api.SiteRoleCustomer {
		s.ExecuteSQL("UPDATE sites SET owner_id = ? WHERE id = ?", member.User.ID, siteID)
		return
	}
	require.NoError(s.T, s.DB.Create(&model.SiteMember{SiteID: siteID, UserID: member.User.ID, Role: role}).Error)
}
