package accesstest

import (
	"net/http"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

var studyCases = accessCases{
	"listStudies": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/studies?siteId="+f.site.ID.String(), nil)
	},
	"createStudy": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/studies", testserver.NewStudyInput(f.site.ID, api.StudyKindLevel))
	},
	"getStudy": func(f fixture) requestSender {
		study := f.owner.CreateStudy(f.site.ID, api.StudyKindLevel)
		return f.prepareRequest(http.MethodGet, "/studies/"+study.ID.String(), nil)
	},
	"deleteStudy": func(f fixture) requestSender {
		study := f.owner.CreateStudy(f.site.ID, api.StudyKindLevel)
		return f.prepareRequest(http.MethodDelete, "/studies/"+study.ID.String(), nil)
	},
}
