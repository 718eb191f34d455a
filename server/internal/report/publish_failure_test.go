package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/report"
	"fulmara/internal/testserver"
)

func (f fixture) loadUser(client *testserver.Client) model.User {
	var user model.User
	require.NoError(f.t, f.server.DB.Take(&user, "id = ?", client.User.ID).Error)
	return user
}

func (f fixture) publishToBucket(actor model.User, draft api.Report, bucket *blob.Bucket) error {
	service := report.NewService(f.server.DB, bucket, f.server.Clock, f.server.URL)
	_, err := service.PublishReport(f.t.Context(), actor, draft.ID, api.ReportPublicationInput{})
	return err
}

// failPublicationAfterWrite returns the key of the file that the failed attempt stored.
func (f fixture) failPublicationAfterWrite(draft api.Report) string {
	f.server.ExecuteSQL("ALTER TABLE reports ADD CONSTRAINT only_drafts CHECK (state = 'draft')")
	require.ErrorContains(f.t, f.publishToBucket(f.loadUser(f.admin), draft, f.server.Bucket), "update report")
	f.server.ExecuteSQL("ALTER TABLE reports DROP CONSTRAINT only_drafts")
	file, err := f.server.Bucket.List(nil).Next(f.t.Context())
	require.NoError(f.t, err)
	return file.Key
}

func TestReportStaysADraftAndKeepsItsNumberFreeWhenItsFileCannotBeStored(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)
	closedBucket := memblob.OpenBucket(nil)
	require.NoError(t, closedBucket.Close())

	err := f.publishToBucket(f.loadUser(f.admin), draft, closedBucket)

	require.ErrorContains(t, err, "write file")
	assert.Equal(t, draft, f.admin.GetReport(draft.ID))
	assert.Equal(t, "2027-0001", *f.admin.PublishReport(draft.ID).Number)
}

func TestLateWriteOfAFailedPublicationReplacesNoPublishedFile(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)
	failedKey := f.failPublicationAfterWrite(draft)
	published := f.admin.PublishReport(draft.ID)

	require.NoError(t, f.server.Bucket.WriteAll(t.Context(), failedKey, []byte("late"), nil))

	assert.Equal(t, *published.Sha256, computeSHA256(f.admin.DownloadReport(draft.ID)))
}

func TestFileOfAFailedPublicationIsDeleted(t *testing.T) {
	f := newFixture(t)
	failedKey := f.failPublicationAfterWrite(f.admin.CreateDraftReport(f.site.ID))

	f.server.RunJob("delete_queued_files")

	isStored, err := f.server.Bucket.Exists(t.Context(), failedKey)
	require.NoError(t, err)
	assert.False(t, isStored)
}

func TestPublicationIsRefusedForAnAdminWhoIsRemovedDuringTheRequest(t *testing.T) {
	f := newFixture(t)
	colleague := f.addTechnician()
	f.server.ExecuteSQL("UPDATE users SET role = 'company_admin' WHERE id = ?", colleague.User.ID)
	draft, authenticatedUser := colleague.CreateDraftReport(f.site.ID), f.loadUser(colleague)
	f.admin.Delete(colleague.GetMemberPath()).RequireStatus(http.StatusNoContent)

	err := f.publishToBucket(authenticatedUser, draft, f.server.Bucket)

	assert.ErrorIs(t, err, gorm.ErrRecordNotFound)
}
