package accesstest

import (
	"net/http"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

func (f fixture) createInstallationID() uuid.UUID {
	return f.owner.CreateInstallation(f.site.ID).ID
}

func createOpenDefect(client *testserver.Client, siteID uuid.UUID) api.Defect {
	client.CreateInspection(client.CreateInstallation(siteID).ID, testserver.WithFailedItem(api.InspectionItemKeySpd))
	return client.ListDefects(siteID)[0]
}

func (f fixture) prepareInstallationUpdate(installationID, siteID uuid.UUID) requestSender {
	input := testserver.NewInstallationInput(siteID)
	input.Version = new(1)
	return f.prepareRequest(http.MethodPut, "/installations/"+installationID.String(), input)
}

func (f fixture) prepareDraftUpdate(installationID uuid.UUID) requestSender {
	draft := f.owner.CreateInspection(f.createInstallationID(), testserver.WithDraftState)
	input := f.server.NewInspectionInput(installationID)
	input.Version = &draft.Version
	return f.prepareRequest(http.MethodPut, "/inspections/"+draft.ID.String(), input)
}

func newSiteFilterCase(path string) func(fixture) requestSender {
	return func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, path+"?siteId="+f.site.ID.String(), nil)
	}
}

func newInstallationFilterCase(path string) func(fixture) requestSender {
	return func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, path+"?installationId="+f.createInstallationID().String(), nil)
	}
}

func newInstallationCase(method, pathSuffix string) func(fixture) requestSender {
	return func(f fixture) requestSender {
		return f.prepareRequest(method, "/installations/"+f.createInstallationID().String()+pathSuffix, nil)
	}
}

var fieldworkCases = accessCases{
	"listInstallations":      newSiteFilterCase("/installations"),
	"getInstallation":        newInstallationCase(http.MethodGet, ""),
	"deleteInstallation":     newInstallationCase(http.MethodDelete, ""),
	"getInstallationHistory": newInstallationCase(http.MethodGet, "/history"),
	"createInstallation": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/installations", testserver.NewInstallationInput(f.site.ID))
	},
	"updateInstallation/path": func(f fixture) requestSender {
		return f.prepareInstallationUpdate(f.createInstallationID(), f.site.ID)
	},
	"updateInstallation/site": func(f fixture) requestSender {
		return f.prepareInstallationUpdate(f.outsider.CreateInstallation(f.outsider.CreateSite().ID).ID, f.site.ID)
	},

	"listInspections/site":         newSiteFilterCase("/inspections"),
	"listInspections/installation": newInstallationFilterCase("/inspections"),
	"createInspection": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/inspections", f.server.NewInspectionInput(f.createInstallationID()))
	},
	"getInspection": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/inspections/"+f.owner.CreateInspection(f.createInstallationID()).ID.String(), nil)
	},
	"updateInspection/path": func(f fixture) requestSender {
		return f.prepareDraftUpdate(f.outsider.CreateInstallation(f.outsider.CreateSite().ID).ID)
	},
	"updateInspection/installation": func(f fixture) requestSender {
		return f.prepareDraftUpdate(f.createInstallationID())
	},
	"deleteInspection": func(f fixture) requestSender {
		draft := f.owner.CreateInspection(f.createInstallationID(), testserver.WithDraftState)
		return f.prepareRequest(http.MethodDelete, "/inspections/"+draft.ID.String(), nil)
	},

	"listDefects/site":         newSiteFilterCase("/defects"),
	"listDefects/installation": newInstallationFilterCase("/defects"),
	"getDefect": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/defects/"+createOpenDefect(f.owner, f.site.ID).ID.String(), nil)
	},
	"updateDefect/path": func(f fixture) requestSender {
		defect := createOpenDefect(f.owner, f.site.ID)
		return f.prepareRequest(http.MethodPut, "/defects/"+defect.ID.String(), api.DefectInput{Version: 1, DueOn: defect.DueOn})
	},
	"updateDefect/assignee": func(f fixture) requestSender {
		defect := createOpenDefect(f.outsider, f.outsider.CreateSite().ID)
		input := api.DefectInput{Version: 1, DueOn: defect.DueOn, AssigneeID: &f.owner.User.ID}
		return f.prepareRequest(http.MethodPut, "/defects/"+defect.ID.String(), input)
	},
	"fixDefect": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/defects/"+createOpenDefect(f.owner, f.site.ID).ID.String()+"/fix", testserver.JSON{})
	},
	"listAssignees": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String()+"/assignees", nil)
	},

	"uploadPhoto": func(f fixture) requestSender {
		return func() *testserver.Response {
			return f.outsider.UploadPhoto(f.site.ID, uuid.New(), picturetest.CreateJPEG(f.server.T, 8, 8))
		}
	},
	"downloadPhoto": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/photos/"+f.owner.CreatePhoto(f.site.ID).ID.String(), nil)
	},
}
