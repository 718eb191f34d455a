package testserver

import (
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// MinimalPDF is the smallest content that the server accepts as a document.
const MinimalPDF = "%PDF-1.4\n%%EOF\n"

// CreateReport creates a draft on a study or final inspection after applying the changes.
func (c *Client) CreateReport(siteID, sourceID uuid.UUID, changes ...func(*api.ReportInput)) api.Report {
	c.Server.T.Helper()
	input := api.ReportInput{SiteID: siteID, SourceID: sourceID}
	for _, applyChange := range changes {
		applyChange(&input)
	}
	return Decode[api.Report](c.Post("/reports", input), http.StatusCreated)
}

// CreateDraftReport creates a level study of the site and a draft on it.
func (c *Client) CreateDraftReport(siteID uuid.UUID) api.Report {
	c.Server.T.Helper()
	return c.CreateReport(siteID, c.CreateStudy(siteID, api.StudyKindLevel).ID)
}

// CreatePublishedReport publishes a CreateDraftReport to the recipients.
func (c *Client) CreatePublishedReport(siteID uuid.UUID, recipients ...*Client) api.Report {
	c.Server.T.Helper()
	return c.PublishReport(c.CreateDraftReport(siteID).ID, recipients...)
}

// PublishReport publishes a draft to the recipients.
func (c *Client) PublishReport(reportID uuid.UUID, recipients ...*Client) api.Report {
	c.Server.T.Helper()
	return Decode[api.Report](c.SubmitPublication(reportID, recipients...), http.StatusOK)
}

// SubmitPublication sends the request of PublishReport.
func (c *Client) SubmitPublication(reportID uuid.UUID, recipients ...*Client) *Response {
	c.Server.T.Helper()
	return c.Post("/reports/"+reportID.String()+"/publish", NewRecipientsInput(recipients...))
}

// NewRecipientsInput returns the body that names the recipients of a report.
func NewRecipientsInput(recipients ...*Client) api.ReportRecipientsInput {
	userIDs := make([]uuid.UUID, len(recipients))
	for index, recipient := range recipients {
		userIDs[index] = recipient.User.ID
	}
	return api.ReportRecipientsInput{SharedWith: userIDs}
}

// GetReport returns a report that the user can read.
func (c *Client) GetReport(reportID uuid.UUID) api.Report {
	c.Server.T.Helper()
	return Decode[api.Report](c.Get("/reports/"+reportID.String()), http.StatusOK)
}

// DownloadReport returns the PDF of a report that the user can read.
func (c *Client) DownloadReport(reportID uuid.UUID) []byte {
	c.Server.T.Helper()
	return c.Get("/reports/" + reportID.String() + "/pdf").RequireStatus(http.StatusOK).Body
}

// RequireReportNotFound fails the test unless both the report and its file are hidden from the user.
func (c *Client) RequireReportNotFound(reportID uuid.UUID) {
	c.Server.T.Helper()
	c.Get("/reports/"+reportID.String()).RequireError(http.StatusNotFound, "not_found")
	c.Get("/reports/"+reportID.String()+"/pdf").RequireError(http.StatusNotFound, "not_found")
}

// UploadDocument sends content as the site's document with the given id and name.
func (c *Client) UploadDocument(siteID, documentID uuid.UUID, name string, content []byte) *Response {
	c.Server.T.Helper()
	path := fmt.Sprintf("/documents?siteId=%s&id=%s&name=%s", siteID, documentID, url.QueryEscape(name))
	return c.Upload(http.MethodPost, path, nil, "document.pdf", content)
}

// CreateDocument attaches MinimalPDF to the site.
func (c *Client) CreateDocument(siteID uuid.UUID) api.Document {
	c.Server.T.Helper()
	return Decode[api.Document](c.UploadDocument(siteID, uuid.New(), "Inspection 2019", []byte(MinimalPDF)), http.StatusCreated)
}
