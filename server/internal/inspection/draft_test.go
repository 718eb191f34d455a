package inspection_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestDraftChangesNothingElse(t *testing.T) {
	f := startFixture(t)

	f.createInspection(testserver.WithDraftState, withFailedSpd, func(input *api.InspectionInput) { input.Items[2].Value = new(7.0) })

	assert.Equal(t, f.installation, f.getInstallation())
	assert.Empty(t, f.listDefects())
}

func TestDraftKeepsReadingWithoutVerdict(t *testing.T) {
	f := startFixture(t)
	item := api.InspectionItem{Key: api.InspectionItemKeyCounter, Value: new(0.0)}

	draft := f.createInspection(testserver.WithDraftState, testserver.WithItem(item))

	assert.Contains(t, draft.Items, item)
}

func TestUpdateFinishesDraftWithFinalState(t *testing.T) {
	f := startFixture(t)
	draft := f.createInspection(testserver.WithDraftState)

	f.admin.Put(getPath(draft), f.newInput(withVersion(1), withFailedSpd)).RequireStatus(http.StatusOK)

	assert.Len(t, f.listDefects(), 1)
}

func TestUpdateConflictsWithStaleVersion(t *testing.T) {
	f := startFixture(t)
	draft := f.createInspection(testserver.WithDraftState)
	f.admin.Put(getPath(draft), f.newInput(withVersion(1), testserver.WithDraftState))

	f.admin.Put(getPath(draft), f.newInput(withVersion(1))).RequireError(http.StatusConflict, "version_conflict")
}

func TestFinalInspectionIsImmutable(t *testing.T) {
	f := startFixture(t)
	path := getPath(f.createInspection())

	f.admin.Put(path, f.newInput(withVersion(1))).RequireError(http.StatusConflict, "inspection_final")
	f.admin.Delete(path).RequireError(http.StatusConflict, "inspection_final")
}

func TestDeleteRemovesDraft(t *testing.T) {
	f := startFixture(t)
	draft := f.createInspection(testserver.WithDraftState)

	f.admin.Delete(getPath(draft)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listInspections(f.admin, "").Items)
}

func TestDraftIsHiddenFromCustomer(t *testing.T) {
	f := startFixture(t)
	customer := f.addCustomer()
	final := f.createInspection()
	draft := f.createInspection(testserver.WithDraftState)

	assert.Equal(t, []api.Inspection{final}, listInspections(customer, "").Items)
	customer.Get(getPath(draft)).RequireStatus(http.StatusNotFound)
	customer.Delete(getPath(draft)).RequireStatus(http.StatusNotFound)
}
