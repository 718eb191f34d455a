package accesstest

import (
	"net/http"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

var accountCases = accessCases{
	"cancelOrder": func(f fixture) requestSender {
		order := f.owner.OrderPlan(api.PlanIDEnterprise)
		f.server.ExecuteSQL("UPDATE orders SET state = 'pending', closed_at = NULL")
		return f.prepareRequest(http.MethodDelete, "/subscription/orders/"+order.ID.String(), nil)
	},
	"getCompany": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/companies/"+f.owner.User.CompanyID.String(), nil)
	},
	"getCompanyLogo": func(f fixture) requestSender {
		logo := picturetest.CreateJPEG(f.server.T, 64, 64)
		f.owner.Upload(http.MethodPut, "/company/logo", nil, "logo.jpg", logo).RequireStatus(http.StatusOK)
		return f.prepareRequest(http.MethodGet, "/companies/"+f.owner.User.CompanyID.String()+"/logo", nil)
	},
	"updateCompanyMember": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPut, f.owner.GetMemberPath(), api.CompanyMemberInput{Role: api.CompanyRoleTechnician})
	},
	"removeCompanyMember": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodDelete, f.server.CreateTechnician(f.owner).GetMemberPath(), nil)
	},
	"removeCompanyMember/successor": func(f fixture) requestSender {
		path := f.server.CreateTechnician(f.outsider).GetMemberPath() + "?successorId=" + f.owner.User.ID.String()
		return f.prepareRequest(http.MethodDelete, path, nil)
	},
	"handOverCompany": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, f.owner.GetMemberPath()+"/handover", nil)
	},
	"listAssignments": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.owner.GetMemberPath()+"/assignments", nil)
	},
	"changeAssignments/site": func(f fixture) requestSender {
		ownSite := f.outsider.CreateSite()
		return func() *testserver.Response { return f.outsider.AssignSites(f.outsider, ownSite.ID, f.site.ID) }
	},
	"changeAssignments/member": func(f fixture) requestSender {
		ownSite := f.outsider.CreateSite()
		return func() *testserver.Response { return f.outsider.AssignSites(f.owner, ownSite.ID) }
	},
	"listInvitations": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/invitations?siteId="+f.site.ID.String(), nil)
	},
	"createInvitation": func(f fixture) requestSender {
		input := api.InvitationInput{Kind: api.InvitationKindSiteViewer, Email: f.outsider.User.Email, SiteID: &f.site.ID}
		return f.prepareRequest(http.MethodPost, "/invitations", input)
	},
	"cancelInvitation/company": func(f fixture) requestSender {
		invitation := f.owner.Invite(api.InvitationKindTechnician, "guest@example.com", nil)
		return f.prepareRequest(http.MethodDelete, "/invitations/"+invitation.ID.String(), nil)
	},
	"cancelInvitation/site": func(f fixture) requestSender {
		invitation := f.owner.Invite(api.InvitationKindSiteViewer, "guest@example.com", &f.site.ID)
		return f.prepareRequest(http.MethodDelete, "/invitations/"+invitation.ID.String(), nil)
	},
	"resendInvitation": func(f fixture) requestSender {
		invitation := f.owner.Invite(api.InvitationKindSiteViewer, "guest@example.com", &f.site.ID)
		return f.prepareRequest(http.MethodPost, "/invitations/"+invitation.ID.String()+"/resend", nil)
	},
	"deleteSite": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodDelete, "/sites/"+f.site.ID.String(), nil)
	},
	"listSiteMembers": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String()+"/members", nil)
	},
	"removeSiteMember": func(f fixture) requestSender {
		viewer := f.server.CreateCustomer(api.PlanIDFree)
		f.server.AddSiteMember(f.site.ID, viewer, api.SiteRoleViewer)
		return f.prepareRequest(http.MethodDelete, "/sites/"+f.site.ID.String()+"/members/"+viewer.User.ID.String(), nil)
	},
	"appointCompany/site": func(f fixture) requestSender {
		input := api.AppointmentInput{CompanyID: *f.outsider.User.CompanyID}
		return f.prepareRequest(http.MethodPut, "/sites/"+f.site.ID.String()+"/company", input)
	},
	"appointCompany/company": func(f fixture) requestSender {
		f.outsider = f.server.CreateCustomer(api.PlanIDFree)
		input := api.AppointmentInput{CompanyID: *f.owner.User.CompanyID}
		return f.prepareRequest(http.MethodPut, "/sites/"+f.outsider.CreateSite().ID.String()+"/company", input)
	},
	"endAppointment": func(f fixture) requestSender {
		f.server.AddSiteMember(f.site.ID, f.server.CreateCustomer(api.PlanIDFree), api.SiteRoleCustomer)
		return f.prepareRequest(http.MethodDelete, "/sites/"+f.site.ID.String()+"/company", nil)
	},
}
