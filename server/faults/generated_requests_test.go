//go:build faults

package faults

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/contract"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

const requestsPerOperation = 120

// createRecords gives a company admin one record of each kind.
func createRecords(server *testserver.Server) (admin *testserver.Client, sensorKey string, idsByResource map[string][]uuid.UUID) {
	admin = server.CreateListedCompanyAdmin().SetPlan(api.PlanIDEnterprise)
	technician, customer := server.CreateTechnician(admin), server.CreateCustomer(api.PlanIDCustomer)
	site := admin.CreateSite()
	server.AddSiteMember(site.ID, technician, api.SiteRoleProfessional)
	server.AddSiteMember(site.ID, customer, api.SiteRoleCustomer)
	installation := admin.CreateInstallation(site.ID)
	inspection := admin.CreateInspection(installation.ID, testserver.WithFailedItem(api.InspectionItemKeyRodHead))
	study := admin.CreateStudy(site.ID, api.StudyKindEse)
	conversation := admin.CreateConversation(api.ConversationInput{SiteID: &site.ID})
	pairing := admin.PairSensor(installation.ID)
	server.IngestEvents(server.NewStrike(site, 1000))
	userIDs := []uuid.UUID{admin.User.ID, technician.User.ID, customer.User.ID}

	return admin, pairing.Key, map[string][]uuid.UUID{
		"user": userIDs, "member": userIDs, "assignee": userIDs, "shared": userIDs, "block": userIDs,
		"compan":       {*admin.User.CompanyID},
		"directory":    {*admin.User.CompanyID},
		"site":         {site.ID},
		"installation": {installation.ID},
		"inspection":   {inspection.ID, admin.CreateInspection(installation.ID, testserver.WithDraftState).ID},
		"defect":       {admin.ListDefects(site.ID)[0].ID},
		"photo":        {admin.CreatePhoto(site.ID).ID, admin.UploadMessagePhoto(conversation.ID).ID},
		"stud":         {study.ID},
		"source":       {study.ID, inspection.ID},
		"alert":        {admin.ListAlerts()[0].ID},
		"conversation": {conversation.ID},
		"message":      {customer.SendText(conversation.ID, "Hello").ID},
		"invitation":   {admin.Invite(api.InvitationKindTechnician, "guest@example.com", nil).ID},
		"listing":      {admin.SubmitListing(testserver.NewListingInput()).ID},
		"/reports":     {admin.CreateReport(site.ID, study.ID).ID, admin.CreatePublishedReport(site.ID, customer).ID},
		"document":     {admin.CreateDocument(site.ID).ID},
		"sensor":       {pairing.Sensor.ID},
	}
}

func generatePath(generator valueGenerator, pathTemplate string, parameters openapi3.Parameters) string {
	path, query := pathTemplate, url.Values{}
	for _, reference := range parameters {
		parameter := reference.Value
		placeholder := "{" + parameter.Name + "}"
		resourceName := parameter.Name
		if parameter.Name == "id" {
			resourceName, _, _ = strings.Cut(pathTemplate, placeholder)
		}
		value := fmt.Sprint(generator.generateValue(resourceName, parameter.Schema.Value))
		if parameter.In == openapi3.ParameterInPath && value != "" {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		}
		if parameter.In == openapi3.ParameterInQuery && (parameter.Required || generator.random.IntN(3) == 0) {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}

// sendGeneratedRequest also returns the request's body. The client checks the response's schema.
func sendGeneratedRequest(
	client *testserver.Client, generator valueGenerator, method, path string, operation *openapi3.Operation,
) (*testserver.Response, any) {
	if operation.RequestBody == nil {
		return client.SendJSON(method, path, nil), nil
	}
	if content := operation.RequestBody.Value.Content["application/json"]; content != nil {
		body := generator.generateValue("", content.Schema.Value)
		return client.SendJSON(method, path, body), body
	}
	text := pickElement(generator.random, specialTexts)
	if generator.invalidRate > 0 {
		return client.SendBytes(method, path, "multipart/form-data; boundary=x", []byte("--x\r\n"+text)), text
	}
	photo := string(picturetest.CreateJPEG(client.Server.T, 1, 1))
	content := pickElement(generator.random, []string{text, "Name,Address\n" + text + "," + text, testserver.MinimalPDF, photo})
	return client.Upload(method, path, nil, "file.csv", []byte(content)), content
}

func TestGeneratedRequestsGetNoServerError(t *testing.T) {
	for pathTemplate, pathItem := range contract.GetDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				server := testserver.Start(t)
				client, sensorKey, idsByResource := createRecords(server)
				switch {
				case strings.HasPrefix(pathTemplate, "/admin/"):
					client = server.CreatePlatformAdmin()
				case pathTemplate == "/ingest/weather-events":
					client = server.NewClient(testserver.IngestAPIKey)
				case strings.HasPrefix(pathTemplate, "/ingest/"):
					client = server.NewClient(sensorKey)
				}
				generator := valueGenerator{random: rand.New(rand.NewPCG(1, 0)), now: server.Clock.Now(), idsByResource: idsByResource}

				for index := range requestsPerOperation {
					generator.invalidRate = []float64{0, 0, 0.2}[index%3]
					generator.limitRate = []float64{0.1, 0.6}[index%2]
					server.ExecuteSQL("DELETE FROM rate_limit_windows")
					path := generatePath(generator, pathTemplate, slices.Concat(pathItem.Parameters, operation.Parameters))
					response, body := sendGeneratedRequest(client, generator, method, path, operation)

					require.Less(t, response.Status, http.StatusInternalServerError, "%s %.500s with %.1000s", method, path, fmt.Sprintf("%#v", body))
				}
			})
		}
	}
}
