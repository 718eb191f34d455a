package report_test

import (
	"image"
	"image/color"
	"net/http"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/pdf/pdftest"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

func (f fixture) createInspectionWithPhotos(photos ...api.PhotoReference) api.Inspection {
	return f.createInspection(testserver.WithItem(api.InspectionItem{
		Key: api.InspectionItemKeyRodHead, Verdict: new(api.ItemVerdictOk), Photos: &photos,
	}))
}

func withPhotos(photos ...api.PhotoReference) func(*api.ReportInput) {
	return func(input *api.ReportInput) { input.Photos = new(append([]api.PhotoReference{}, photos...)) }
}

func TestReportPrintsTheInspectionsPhotosWithTheirCaptionsByDefault(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspectionWithPhotos(api.PhotoReference{ID: f.admin.CreatePhoto(f.site.ID).ID, Caption: new("From the north")})

	file := f.renderFile(inspection.ID)

	assert.Len(t, pdftest.ReadJPEGs(t, file), 1)
	assert.Contains(t, pdftest.ReadText(t, file), "Photo 1 · Rod head From the north")
}

func TestPublicationWaitsUntilAMissingPhotoIsUploaded(t *testing.T) {
	f := newFixture(t)
	photoID := uuid.New()
	draft := f.admin.CreateReport(f.site.ID, f.createInspectionWithPhotos(api.PhotoReference{ID: photoID}).ID)
	f.admin.SubmitPublication(draft.ID).RequireError(http.StatusConflict, "report_photos_missing")

	f.admin.UploadPhoto(f.site.ID, photoID, picturetest.CreateJPEG(t, 64, 48)).RequireStatus(http.StatusCreated)

	assert.Equal(t, "2027-0001", *f.admin.PublishReport(draft.ID).Number)
}

func TestPreviewMarksAMissingPhoto(t *testing.T) {
	f := newFixture(t)

	draft := f.admin.CreateReport(f.site.ID, f.createInspectionWithPhotos(api.PhotoReference{ID: uuid.New()}).ID)

	assert.Contains(t, pdftest.ReadText(t, f.admin.DownloadReport(draft.ID)), "This photo has not been uploaded yet.")
}

func TestPublishedReportNamesAMissingPhotoThatIsLeftOut(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspectionWithPhotos(api.PhotoReference{ID: uuid.New(), Caption: new("From the north")})

	text := f.renderText(inspection.ID, withPhotos())

	assertContainsAll(t, text, "1 photo is missing from this report", "Missing photos Rod head From the north")
}

func TestReportDoesNotMentionAnUploadedPhotoThatIsLeftOut(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspectionWithPhotos(api.PhotoReference{ID: f.admin.CreatePhoto(f.site.ID).ID})

	assert.NotRegexp(t, "(?i)photo", f.renderText(inspection.ID, withPhotos()))
}

func TestPhotoOfAnotherSiteIsNotPrintedWhenAnInspectionNamesIt(t *testing.T) {
	f := newFixture(t)
	competitor := f.server.CreateCompanyAdmin(api.PlanIDProSolo)
	foreignPhoto := competitor.CreatePhoto(competitor.CreateSite().ID)

	draft := f.admin.CreateReport(f.site.ID, f.createInspectionWithPhotos(api.PhotoReference{ID: foreignPhoto.ID}).ID)

	assert.Empty(t, pdftest.ReadJPEGs(t, f.admin.DownloadReport(draft.ID)))
}

func TestSourceSaysWhichPhotosAreUploaded(t *testing.T) {
	f := newFixture(t)
	uploadedID, missingID := f.admin.CreatePhoto(f.site.ID).ID, uuid.New()
	inspection := f.createInspectionWithPhotos(api.PhotoReference{ID: uploadedID}, api.PhotoReference{ID: missingID})

	source := testserver.Decode[api.ReportSourceDetail](f.admin.Get("/report-sources/"+inspection.ID.String()), http.StatusOK)

	assert.Equal(t, []api.ReportSourcePhoto{
		{ID: uploadedID, Subject: "Rod head", IsPreselected: true, IsUploaded: true},
		{ID: missingID, Subject: "Rod head", IsPreselected: true},
	}, source.Photos)
}

func TestPhotoThatOnlyADraftUsesSurvivesTheCleanup(t *testing.T) {
	f := newFixture(t)
	photo := f.admin.CreatePhoto(f.site.ID)
	f.admin.CreateReport(f.site.ID, f.createInspection().ID, withPhotos(api.PhotoReference{ID: photo.ID}))

	f.server.RunJob("delete_unreferenced_photos")
	f.server.AdvanceClock(100 * 24 * time.Hour)
	f.server.RunJob("delete_unreferenced_photos")

	f.admin.Get("/photos/" + photo.ID.String()).RequireStatus(http.StatusOK)
}

func TestPhotoIsUprightInThePDFForEveryEXIFOrientation(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspection()
	upright := imaging.Paste(imaging.New(64, 32, color.White), imaging.New(32, 16, color.Black), image.Point{})
	storeByOrientation := map[byte]func(image.Image) *image.NRGBA{
		1: imaging.Clone, 2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
		5: imaging.Transpose, 6: imaging.Rotate90, 7: imaging.Transverse, 8: imaging.Rotate270,
	}
	for orientation, storeImage := range storeByOrientation {
		photoID := uuid.New()
		upload := picturetest.AddEXIF(picturetest.EncodeJPEG(t, storeImage(upright)), orientation)
		f.admin.UploadPhoto(f.site.ID, photoID, upload).RequireStatus(http.StatusCreated)

		printed := pdftest.ReadJPEGs(t, f.renderFile(inspection.ID, withPhotos(api.PhotoReference{ID: photoID})))[0]

		topLeft := color.GrayModel.Convert(printed.At(8, 8)).(color.Gray)
		assert.Equal(t, upright.Bounds(), printed.Bounds(), "orientation %d", orientation)
		assert.Less(t, topLeft.Y, uint8(32), "orientation %d", orientation)
	}
}
