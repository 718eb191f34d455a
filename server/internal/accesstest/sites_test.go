package accesstest

import (
	"net/http"

	"fulmara/internal/testserver"
)

var siteCases = accessCases{
	"getSite": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String(), nil)
	},
	"updateSite": func(f fixture) requestSender {
		input := testserver.NewSiteInput()
		input.Version = &f.site.Version
		return f.prepareRequest(http.MethodPut, "/sites/"+f.site.ID.String(), input)
	},
}
