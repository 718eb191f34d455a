package accesstest

import (
	"net/http"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func (f fixture) createDraftPath() string {
	return "/reports/" + f.owner.CreateDraftReport(f.site.ID).ID.String()
}

func (f fixture) createPublishedPath() string {
	return "/reports/" + f.owner.CreatePublishedReport(f.site.ID).ID.String()
}

// newOutsiderReportInput returns a valid input on the outsider's own site and study.
func (f fixture) newOutsiderReportInput() api.ReportInput {
	site := f.outsider.CreateSite()
	return api.ReportInput{SiteID: site.ID, SourceID: f.outsider.CreateStudy(site.ID, api.StudyKindLevel).ID}
}

var reportCases = accessCases{
	"listReports": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/reports?siteId="+f.site.ID.String(), nil)
	},
	"createReport/site": func(f fixture) requestSender {
		study := f.owner.CreateStudy(f.site.ID, api.StudyKindLevel)
		return f.prepareRequest(http.MethodPost, "/reports", api.ReportInput{SiteID: f.site.ID, SourceID: study.ID})
	},
	"createReport/study": func(f fixture) requestSender {
		input := f.newOutsiderReportInput()
		input.SourceID = f.owner.CreateStudy(f.site.ID, api.StudyKindLevel).ID
		return f.prepareRequest(http.MethodPost, "/reports", input)
	},
	"createReport/inspection": func(f fixture) requestSender {
		input := f.newOutsiderReportInput()
		input.SourceID = f.owner.CreateInspection(f.owner.CreateInstallation(f.site.ID).ID).ID
		return f.prepareRequest(http.MethodPost, "/reports", input)
	},
	"createReport/previous": func(f fixture) requestSender {
		input := f.newOutsiderReportInput()
		input.PreviousID = new(f.owner.CreatePublishedReport(f.site.ID).ID)
		return f.prepareRequest(http.MethodPost, "/reports", input)
	},
	"getReport": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.createPublishedPath(), nil)
	},
	"updateReport": func(f fixture) requestSender {
		input := f.newOutsiderReportInput()
		input.Version = new(1)
		return f.prepareRequest(http.MethodPut, f.createDraftPath(), input)
	},
	"deleteReport": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodDelete, f.createDraftPath(), nil)
	},
	"publishReport": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, f.createDraftPath()+"/publish", testserver.NewRecipientsInput(f.outsider))
	},
	"downloadReport/draft": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.createDraftPath()+"/pdf", nil)
	},
	"downloadReport/published": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.createPublishedPath()+"/pdf", nil)
	},
	"listReportRecipients": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.createPublishedPath()+"/recipients", nil)
	},
	"setReportRecipients": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPut, f.createPublishedPath()+"/recipients", testserver.NewRecipientsInput(f.outsider))
	},
	"listReportSources": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/report-sources?siteId="+f.site.ID.String(), nil)
	},
	"getReportSource": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/report-sources/"+f.owner.CreateStudy(f.site.ID, api.StudyKindLevel).ID.String(), nil)
	},
	"downloadLogbook": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String()+"/logbook?from=2027-01-01&to=2027-12-31", nil)
	},
	"listDocuments": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/documents?siteId="+f.site.ID.String(), nil)
	},
	"uploadDocument": func(f fixture) requestSender {
		return func() *testserver.Response {
			return f.outsider.UploadDocument(f.site.ID, uuid.New(), "Report", []byte(testserver.MinimalPDF))
		}
	},
	"downloadDocument": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/documents/"+f.owner.CreateDocument(f.site.ID).ID.String()+"/pdf", nil)
	},
	"deleteDocument": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodDelete, "/documents/"+f.owner.CreateDocument(f.site.ID).ID.String(), nil)
	},
}
