package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

const (
	cleanupJob = "delete_unreferenced_photos"
	day        = 24 * time.Hour
)

func startWithSite(t *testing.T) (*testserver.Client, uuid.UUID) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDProTeam)
	return admin, admin.CreateSite().ID
}

func downloadSize(t *testing.T, client *testserver.Client, photoID uuid.UUID, size string) image.Point {
	response := client.Get("/photos/" + photoID.String() + "?size=" + size).RequireStatus(http.StatusOK)
	config, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return image.Pt(config.Width, config.Height)
}

func runCleanupTwice(server *testserver.Server, interval time.Duration) {
	server.RunJob(cleanupJob)
	server.AdvanceClock(interval)
	server.RunJob(cleanupJob)
}

func TestDownloadIsUprightInBothSizesAfterRotatedUpload(t *testing.T) {
	admin, siteID := startWithSite(t)
	photoID := uuid.New()

	admin.UploadPhoto(siteID, photoID, picturetest.AddEXIF(picturetest.CreateJPEG(t, 800, 600), 6)).RequireStatus(http.StatusCreated)

	assert.Equal(t, image.Pt(600, 800), downloadSize(t, admin, photoID, "full"))
	assert.Equal(t, image.Pt(300, 400), downloadSize(t, admin, photoID, "thumbnail"))
}

func TestUploadStoresOnePhotoFor20IdenticalConcurrentRequests(t *testing.T) {
	admin, siteID := startWithSite(t)
	photoID, content := uuid.New(), picturetest.CreateJPEG(t, 8, 8)

	statusCounts := testserver.CountStatuses(20, func(int) *testserver.Response { return admin.UploadPhoto(siteID, photoID, content) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statusCounts)
}

func TestUploadKeepsStoredPhotoWhenIDIsReused(t *testing.T) {
	admin, siteID := startWithSite(t)
	photo := admin.CreatePhoto(siteID)
	customer := admin.Server.CreateCustomer(api.PlanIDFree)
	admin.Server.AddSiteMember(siteID, customer, api.SiteRoleCustomer)

	for _, client := range []*testserver.Client{admin, customer} {
		client.UploadPhoto(siteID, photo.ID, picturetest.CreateJPEG(t, 8, 8)).RequireStatus(http.StatusConflict)
	}

	assert.Equal(t, image.Pt(photo.WidthPx, photo.HeightPx), downloadSize(t, admin, photo.ID, "full"))
}

func TestUploadIsTooLargeOver10MB(t *testing.T) {
	admin, siteID := startWithSite(t)

	admin.UploadPhoto(siteID, uuid.New(), make([]byte, 10<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "photo_too_large")
}

func TestUploadIsInvalidOver50Megapixels(t *testing.T) {
	admin, siteID := startWithSite(t)

	response := admin.UploadPhoto(siteID, uuid.New(), picturetest.CreatePNGHeader(t, 30_000, 30_000))

	response.RequireError(http.StatusUnprocessableEntity, "photo_too_many_pixels")
}

func TestUploadIsInvalidWhenNotAnImage(t *testing.T) {
	admin, siteID := startWithSite(t)

	admin.UploadPhoto(siteID, uuid.New(), []byte("<svg></svg>")).RequireError(http.StatusUnprocessableEntity, "photo_unreadable")
}

func TestCleanupKeepsUnreferencedPhotoFor90Days(t *testing.T) {
	admin, siteID := startWithSite(t)
	admin.CreatePhoto(siteID)

	runCleanupTwice(admin.Server, 89*day)

	assert.Equal(t, 1, admin.Server.CountRows("photos", "true"))
}

func TestCleanupQueuesEveryFileOfPhotoUnreferencedFor91Days(t *testing.T) {
	admin, siteID := startWithSite(t)
	admin.CreatePhoto(siteID)

	runCleanupTwice(admin.Server, 91*day)

	assert.Equal(t, 3, admin.Server.CountRows("file_deletions", "true"))
}

func TestCleanupKeepsPhotosOfEveryKindOfRecord(t *testing.T) {
	admin, siteID := startWithSite(t)
	uploadReferences := func() *api.PhotoReferences { return &api.PhotoReferences{{ID: admin.CreatePhoto(siteID).ID}} }
	installation := admin.CreateInstallation(siteID, func(input *api.InstallationInput) { input.Photos = uploadReferences() })
	admin.CreateInspection(installation.ID, func(input *api.InspectionInput) {
		input.Items[0].Photos = uploadReferences()
		input.Defects = &[]api.InspectionDefect{{Text: "Loose guard", Severity: api.DefectSeverityLow, Photos: uploadReferences()}}
	})
	admin.Post("/defects/"+admin.ListDefects(siteID)[0].ID.String()+"/fix", api.DefectFixInput{Photos: uploadReferences()})

	runCleanupTwice(admin.Server, 91*day)

	assert.Equal(t, 4, admin.Server.CountRows("photos", "true"))
}
