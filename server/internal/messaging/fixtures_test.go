package messaging_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// chat is a conversation between a customer and a company's admin.
type chat struct {
	*testserver.Server
	customer, admin *testserver.Client
	id              uuid.UUID
	siteID          uuid.UUID
}

// startCompanyChat opens a conversation with a listed company. The two share no site.
func startCompanyChat(t *testing.T) chat {
	server := testserver.Start(t)
	c := chat{Server: server, customer: server.CreateCustomer(api.PlanIDFree), admin: server.CreateListedCompanyAdmin()}
	c.id = c.customer.CreateConversation(api.ConversationInput{CompanyID: c.admin.User.CompanyID}).ID
	return c
}

// startSiteChat opens the conversation of a site that an unlisted company manages.
func startSiteChat(t *testing.T) chat {
	server := testserver.Start(t)
	c := chat{Server: server, customer: server.CreateCustomer(api.PlanIDFree), admin: server.CreateCompanyAdmin(api.PlanIDProTeam)}
	c.siteID = c.admin.CreateSite().ID
	server.AddSiteMember(c.siteID, c.customer, api.SiteRoleCustomer)
	c.id = c.customer.CreateConversation(api.ConversationInput{SiteID: &c.siteID}).ID
	return c
}

// startDirectChat opens a direct conversation between the two parties of a site.
func startDirectChat(t *testing.T) chat {
	c := startSiteChat(t)
	c.id = c.customer.CreateConversation(newDirectInput(c.admin)).ID
	return c
}

func newDirectInput(recipient *testserver.Client) api.ConversationInput {
	return api.ConversationInput{MemberIds: &[]uuid.UUID{recipient.User.ID}}
}

func (c chat) getPath(suffix string) string {
	return "/conversations/" + c.id.String() + suffix
}

func (c chat) newInput(body string) api.MessageInput {
	return api.MessageInput{ID: new(uuid.New()), ConversationID: c.id, Body: body}
}

func (c chat) addViewer() *testserver.Client {
	viewer := c.CreateCustomer(api.PlanIDFree)
	c.AddSiteMember(c.siteID, viewer, api.SiteRoleViewer)
	return viewer
}

func (c chat) removeViewer(viewer *testserver.Client) {
	c.ExecuteSQL("DELETE FROM site_members WHERE user_id = ?", viewer.User.ID)
}

func (c chat) addAdmin() *testserver.Client {
	colleague := c.CreateTechnician(c.admin)
	c.setRole(colleague, api.RoleCompanyAdmin)
	return colleague
}

func (c chat) setRole(member *testserver.Client, role api.Role) {
	c.ExecuteSQL("UPDATE users SET role = ? WHERE id = ?", role, member.User.ID)
}

func (c chat) blockAdmin() {
	c.customer.Post("/blocks", api.BlockInput{ConversationID: c.id, UserID: c.admin.User.ID}).RequireStatus(http.StatusNoContent)
}

func (c chat) markRead(reader *testserver.Client, sequence int) api.Conversation {
	return testserver.Decode[api.Conversation](reader.Post(c.getPath("/read"), api.ReadPositionInput{Sequence: sequence}), http.StatusOK)
}

// openReport has the customer report the message, and returns a moderator and the report's path.
func (c chat) openReport(message api.Message) (*testserver.Client, string) {
	c.customer.ReportMessage(message.ID).RequireStatus(http.StatusNoContent)
	moderator := c.CreatePlatformAdmin()
	reports := testserver.Decode[api.MessageReportPage](moderator.Get("/admin/message-reports"), http.StatusOK).Items
	return moderator, "/admin/message-reports/" + reports[0].ID.String()
}

func decideReport(moderator *testserver.Client, reportPath string, decision api.MessageReportDecision) {
	input := api.MessageReportDecisionInput{Decision: decision, Reason: new("Advertising")}
	moderator.Post(reportPath+"/decision", input).RequireStatus(http.StatusNoContent)
}

type sendResult struct {
	Message api.Message `json:"data"`
	Error   api.Error   `json:"error"`
}

type sendFunc func(sender *testserver.Client, input any) sendResult

func sendByREST(sender *testserver.Client, input any) sendResult {
	response := sender.Post("/messages", input)
	if response.Status >= http.StatusBadRequest {
		return sendResult{Error: testserver.Decode[api.Error](response, response.Status)}
	}
	return sendResult{Message: testserver.Decode[api.Message](response, response.Status)}
}

func sendBySocket(sender *testserver.Client, input any) sendResult {
	socket := sender.ConnectSocket()
	defer socket.Close()
	var result sendResult
	require.NoError(sender.Server.T, json.Unmarshal(socket.Emit("message:send", input), &result))
	return result
}

func runOnBothTransports(t *testing.T, runTest func(t *testing.T, send sendFunc)) {
	t.Parallel()
	t.Run("REST", func(t *testing.T) { runTest(t, sendByREST) })
	t.Run("socket", func(t *testing.T) { runTest(t, sendBySocket) })
}

func getBodies(messages []api.Message) []string {
	bodies := make([]string, len(messages))
	for index, message := range messages {
		bodies[index] = message.Body
	}
	return bodies
}

func waitForBodies(socket *testserver.Socket, count int) []string {
	return getBodies(testserver.WaitForEvents[api.Message](socket, "message:new", count))
}
