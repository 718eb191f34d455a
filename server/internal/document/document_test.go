package document_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

type fixture struct {
	server *testserver.Server
	owner  *testserver.Client
	site   api.Site
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateCustomer(api.PlanIDFree)
	return fixture{server: server, owner: owner, site: owner.CreateSite()}
}

func (f fixture) addMember(role api.SiteRole) *testserver.Client {
	member := f.server.CreateCompanyAdmin(api.PlanIDFree)
	f.server.AddSiteMember(f.site.ID, member, role)
	return member
}

func (f fixture) uploadContent(content string) *testserver.Response {
	return f.owner.UploadDocument(f.site.ID, uuid.New(), "Old report", []byte(content))
}

func (f fixture) countStoredFiles(t *testing.T) int {
	f.server.RunJob("delete_queued_files")
	files, _, err := f.server.Bucket.ListPage(t.Context(), blob.FirstPageToken, 100, nil)
	require.NoError(t, err)
	return len(files)
}

func padPDF(sizeBytes int) string {
	return testserver.MinimalPDF + strings.Repeat(" ", sizeBytes-len(testserver.MinimalPDF))
}

func TestViewerDownloadsTheAttachedFileUnchanged(t *testing.T) {
	f := newFixture(t)
	document := f.owner.CreateDocument(f.site.ID)

	response := f.addMember(api.SiteRoleViewer).Get("/documents/" + document.ID.String() + "/pdf")

	assert.Equal(t, testserver.MinimalPDF, string(response.RequireStatus(http.StatusOK).Body))
}

func TestDocumentsArePagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	older := f.owner.CreateDocument(f.site.ID)
	f.server.Clock.Advance(time.Minute)
	newer := f.owner.CreateDocument(f.site.ID)
	path := "/documents?limit=1&siteId=" + f.site.ID.String()

	firstPage := testserver.Decode[api.DocumentPage](f.owner.Get(path), http.StatusOK)
	secondPage := testserver.Decode[api.DocumentPage](f.owner.Get(path+"&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []api.Document{newer, older}, append(firstPage.Items, secondPage.Items...))
}

func TestNameIsStoredAsTypedAndReducedToWordsInTheHeader(t *testing.T) {
	f := newFixture(t)
	name := "=Étude \"2019\"\r\nX: 100% 🌩"

	document := testserver.Decode[api.Document](f.owner.UploadDocument(f.site.ID, uuid.New(), name, []byte(testserver.MinimalPDF)), http.StatusCreated)

	header := f.owner.Get("/documents/" + document.ID.String() + "/pdf").Header
	assert.Equal(t, name, document.Name)
	assert.Equal(t, "attachment; filename=etude-2019-x-100.pdf", header.Get("Content-Disposition"))
}

func TestFileThatIsNotAWholePDFIsRefusedAndNotKept(t *testing.T) {
	f := newFixture(t)

	for _, content := range []string{"", "<html>%PDF-1.4 %%EOF</html>", "%PDF-1.4\n1 0 obj"} {
		f.uploadContent(content).RequireError(http.StatusUnprocessableEntity, "document_not_pdf")
	}

	assert.Zero(t, f.countStoredFiles(t))
}

func TestFileOf25MBIsAccepted(t *testing.T) {
	document := testserver.Decode[api.Document](newFixture(t).uploadContent(padPDF(25_000_000)), http.StatusCreated)

	assert.EqualValues(t, 25_000_000, document.SizeBytes)
}

func TestFileOver25MBIsRefusedWithTheLimit(t *testing.T) {
	refusal := newFixture(t).uploadContent(padPDF(25_000_001)).RequireError(http.StatusRequestEntityTooLarge, "too_large")

	assert.Contains(t, refusal.Message, "25 MB")
}

func TestRepeatedUploadKeepsOneDocumentAndOneFile(t *testing.T) {
	f := newFixture(t)
	documentID := uuid.New()

	statusCounts := testserver.CountStatuses(4, func(int) *testserver.Response {
		return f.owner.UploadDocument(f.site.ID, documentID, "Old report", []byte(testserver.MinimalPDF))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 3}, statusCounts)
	assert.Equal(t, 1, f.countStoredFiles(t))
}

func TestViewerCannotAttachADocument(t *testing.T) {
	f := newFixture(t)

	response := f.addMember(api.SiteRoleViewer).UploadDocument(f.site.ID, uuid.New(), "Old report", []byte(testserver.MinimalPDF))

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestProfessionalDeletesOnlyTheirOwnDocument(t *testing.T) {
	f := newFixture(t)
	professional := f.addMember(api.SiteRoleProfessional)

	professional.Delete("/documents/" + professional.CreateDocument(f.site.ID).ID.String()).RequireStatus(http.StatusNoContent)
	professional.Delete("/documents/" + f.owner.CreateDocument(f.site.ID).ID.String()).RequireStatus(http.StatusForbidden)

	assert.Equal(t, 1, f.countStoredFiles(t))
}

func TestDocumentAndItsFileAreDeletedWithTheSite(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateDocument(f.site.ID)

	f.owner.Delete("/sites/" + f.site.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.server.CountRows("documents", "true"))
	assert.Zero(t, f.countStoredFiles(t))
}
