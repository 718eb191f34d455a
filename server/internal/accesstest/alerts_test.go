package accesstest

import (
	"net/http"

	"fulmara/internal/api"
)

func (f fixture) createAlertPath() string {
	f.server.IngestEvents(f.server.NewStrike(f.site, 1000))
	f.server.WaitForOutbox()
	return "/alerts/" + f.owner.ListAlerts()[0].ID.String()
}

var alertCases = accessCases{
	"getAlert": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.createAlertPath(), nil)
	},
	"markAlertRead": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, f.createAlertPath()+"/read", nil)
	},
	"listAlerts": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/alerts?siteId="+f.site.ID.String(), nil)
	},
	"listSiteEvents": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String()+"/events", nil)
	},
	"listStrikeDays": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String()+"/strike-days", nil)
	},
	"getRecentStrikes": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String()+"/recent-strikes", nil)
	},
	"updateAlertRadius": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPut, "/alert-radius", api.AlertRadiusInput{SiteID: &f.site.ID, AlertRadiusKm: 1})
	},
}
