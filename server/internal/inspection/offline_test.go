package inspection_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

func withTwoDefects(input *api.InspectionInput) {
	withFailedSpd(input)
	input.Defects = &[]api.InspectionDefect{{Text: "Pit cover cracked", Severity: api.DefectSeverityLow}}
}

func withPhoto(photoID uuid.UUID) change {
	return func(input *api.InspectionInput) { input.Items[0].Photos = &api.PhotoReferences{{ID: photoID}} }
}

func TestCreateOpensOneSetOfDefectsFor20IdenticalConcurrentRequests(t *testing.T) {
	f := startFixture(t)
	input := f.newInput(withTwoDefects)
	input.ID = new(uuid.New())

	statusCounts := testserver.CountStatuses(20, func(int) *testserver.Response { return f.admin.Post("/inspections", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statusCounts)
	assert.Len(t, f.listDefects(), 2)
}

func TestFinishOpensOneSetOfDefectsWhenRepeatedWithIdempotencyKey(t *testing.T) {
	f := startFixture(t)
	path := getPath(f.createInspection(testserver.WithDraftState))
	input := f.newInput(withVersion(1), withTwoDefects)
	client := f.admin.WithHeader("Idempotency-Key", "operation-1")

	statusCounts := testserver.CountStatuses(20, func(int) *testserver.Response { return client.Put(path, input) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statusCounts)
	assert.Len(t, f.listDefects(), 2)
}

func TestOneDefectOpensWhenConcurrentInspectionsFailSameItem(t *testing.T) {
	f := startFixture(t)
	input := f.newInput(withFailedSpd)

	statusCounts := testserver.CountStatuses(8, func(int) *testserver.Response { return f.admin.Post("/inspections", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statusCounts)
	assert.Len(t, f.listDefects(), 1)
}

func TestRepeatIsRecognizedAfterSiteBecameReadOnly(t *testing.T) {
	f := startFixture(t)
	f.server.Clock.Advance(time.Minute)
	input := f.server.NewInspectionInput(f.admin.CreateInstallation(f.admin.CreateSite().ID).ID)
	input.ID = new(uuid.New())
	f.admin.Post("/inspections", input).RequireStatus(http.StatusCreated)
	f.admin.SetPlan(api.PlanIDFree)

	f.admin.Post("/inspections", input).RequireStatus(http.StatusOK)
}

func TestInstallationIsUnchangedWhenOlderInspectionArrivesLast(t *testing.T) {
	f := startFixture(t)
	f.createInspection(withEarthValues(new(7.0)), func(input *api.InspectionInput) { input.Items[2].Value = new(4.0) })
	expected := f.getInstallation()

	f.createInspection(withDayOffset(-5), withEarthValues(new(5.0)), func(input *api.InspectionInput) { input.Items[2].Value = new(3.0) })

	assert.Equal(t, expected, f.getInstallation())
}

func TestCurrentListHoldsDraftsAndLastFinalInspection(t *testing.T) {
	f := startFixture(t)
	f.createInspection(withDayOffset(-20))
	last := f.createInspection(withDayOffset(-1))
	f.createInspection(withDayOffset(-10))
	draft := f.createInspection(testserver.WithDraftState)

	assert.Equal(t, []api.Inspection{draft, last}, listInspections(f.admin, "isCurrent=true").Items)
}

func TestListPagesThroughOneInstallationLatestFirst(t *testing.T) {
	f := startFixture(t)
	older, newer := f.createInspection(withDayOffset(-1)), f.createInspection()
	f.admin.CreateInspection(f.admin.CreateInstallation(f.installation.SiteID).ID)
	query := "installationId=" + f.installation.ID.String()

	first := listInspections(f.admin, query+"&limit=1")
	second := listInspections(f.admin, query+"&cursor="+*first.NextCursor)

	assert.Equal(t, []api.Inspection{newer, older}, append(first.Items, second.Items...))
}

func TestPhotoIsMissingUntilUploaded(t *testing.T) {
	f := startFixture(t)
	photoID := uuid.New()
	inspection := f.createInspection(withPhoto(photoID))

	f.admin.UploadPhoto(inspection.SiteID, photoID, picturetest.CreateJPEG(t, 8, 8)).RequireStatus(http.StatusCreated)

	assert.Equal(t, []uuid.UUID{photoID}, inspection.MissingPhotoIds)
	assert.Empty(t, listInspections(f.admin, "").Items[0].MissingPhotoIds)
}

func TestPhotoOfAnotherSiteCountsAsMissing(t *testing.T) {
	f := startFixture(t)
	outsider := f.server.CreateCustomer(api.PlanIDFree)
	photo := outsider.CreatePhoto(outsider.CreateSite().ID)

	inspection := f.createInspection(withPhoto(photo.ID))

	assert.Equal(t, []uuid.UUID{photo.ID}, inspection.MissingPhotoIds)
}

func TestDateIsSameDayInParisCanariesAndMartinique(t *testing.T) {
	f := startFixture(t)
	for _, timeZone := range []string{"Europe/Paris", "Atlantic/Canary", "America/Martinique"} {
		f.server.ExecuteSQL("UPDATE sites SET time_zone = ?", timeZone)

		assert.Equal(t, "2027-06-14", f.createInspection(withDayOffset(-1)).Date.String(), timeZone)
	}
}
