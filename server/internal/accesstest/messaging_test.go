package accesstest

import (
	"net/http"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

// createOwnerMessage sends a photo from the owner to a listed company.
func (f fixture) createOwnerMessage() api.Message {
	return f.owner.SendPhoto(f.createCompanyConversation(f.owner))
}

func (f fixture) createCompanyConversation(creator *testserver.Client) uuid.UUID {
	return creator.CreateConversation(api.ConversationInput{CompanyID: f.server.CreateListedCompanyAdmin().User.CompanyID}).ID
}

func newConversationCase(method, pathSuffix string, body any) func(fixture) requestSender {
	return func(f fixture) requestSender {
		return f.prepareRequest(method, "/conversations/"+f.createOwnerMessage().ConversationID.String()+pathSuffix, body)
	}
}

var messagingCases = accessCases{
	"getDirectoryEntry": func(f fixture) requestSender {
		listing := f.owner.SubmitListing(testserver.NewListingInput())
		return f.prepareRequest(http.MethodGet, "/directory/"+listing.Entry.ID.String(), nil)
	},
	"getListingLogo": func(f fixture) requestSender {
		listing := f.owner.SubmitListing(testserver.NewListingInput())
		f.server.ExecuteSQL("UPDATE listings SET logo_key = 'logo'")
		return f.prepareRequest(http.MethodGet, "/listings/"+listing.ID.String()+"/logo", nil)
	},
	"openConversation/site": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/conversations", api.ConversationInput{SiteID: &f.site.ID})
	},
	"openConversation/member": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/conversations", api.ConversationInput{MemberIds: &[]uuid.UUID{f.owner.User.ID}})
	},
	"openConversation/company": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/conversations", api.ConversationInput{CompanyID: f.owner.User.CompanyID})
	},
	"getConversation":         newConversationCase(http.MethodGet, "", nil),
	"listConversationMembers": newConversationCase(http.MethodGet, "/members", nil),
	"listMessages":            newConversationCase(http.MethodGet, "/messages", nil),
	"markConversationRead":    newConversationCase(http.MethodPost, "/read", api.ReadPositionInput{Sequence: 1}),
	"uploadMessagePhoto": func(f fixture) requestSender {
		path := "/conversations/" + f.createCompanyConversation(f.owner).String() + "/photos"
		return func() *testserver.Response {
			return f.outsider.Upload(http.MethodPost, path, nil, "photo.jpg", picturetest.CreateJPEG(f.server.T, 8, 8))
		}
	},
	"getMessagePhoto": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/message-photos/"+f.createOwnerMessage().Photos[0].ID.String(), nil)
	},
	"sendMessage/conversation": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/messages", api.MessageInput{ConversationID: f.createCompanyConversation(f.owner), Body: "Hello"})
	},
	"sendMessage/photo": func(f fixture) requestSender {
		photo := f.owner.UploadMessagePhoto(f.createCompanyConversation(f.owner))
		input := api.MessageInput{ConversationID: f.createCompanyConversation(f.outsider), PhotoIds: &[]uuid.UUID{photo.ID}}
		return f.prepareRequest(http.MethodPost, "/messages", input)
	},
	"sendMessage/report": func(f fixture) requestSender {
		report := f.owner.CreatePublishedReport(f.site.ID)
		input := api.MessageInput{ConversationID: f.createCompanyConversation(f.outsider), ReportID: &report.ID}
		return f.prepareRequest(http.MethodPost, "/messages", input)
	},
	"sendMessage/site": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, "/messages", api.MessageInput{
			ConversationID: f.createCompanyConversation(f.outsider),
			Body:           "Hello",
			QuoteRequest:   &api.QuoteRequestInput{Skill: api.SkillRepair, SiteID: &f.site.ID},
		})
	},
	"reportMessage": func(f fixture) requestSender {
		message := f.createOwnerMessage()
		return func() *testserver.Response { return f.outsider.ReportMessage(message.ID) }
	},
	"blockUser": func(f fixture) requestSender {
		input := api.BlockInput{ConversationID: f.createCompanyConversation(f.owner), UserID: f.owner.User.ID}
		return f.prepareRequest(http.MethodPost, "/blocks", input)
	},
	"unblockUser": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodDelete, "/blocks/"+f.owner.User.ID.String(), nil)
	},
}
