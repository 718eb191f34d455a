package study_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func getStudyPath(study api.Study) string {
	return "/studies/" + study.ID.String()
}

func listStudyIDs(client *testserver.Client, query string) ([]uuid.UUID, *string) {
	studies := testserver.Decode[api.StudyPage](client.Get("/studies?"+query), http.StatusOK)
	var studyIDs []uuid.UUID
	for _, study := range studies.Items {
		studyIDs = append(studyIDs, study.ID)
	}
	return studyIDs, studies.NextCursor
}

func TestStoredStudyHasTheInputsResultsAndMethodOfItsPreview(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	site := client.CreateSite()

	for kind, expectedMethod := range map[api.StudyKind]string{
		"level": "simplified", "ese": "nf_c_17_102_2011", "conventional": "iec_62305_3_2010", "risk": "iec_62305_2_2010",
	} {
		preview := testserver.Decode[JSON](previewStudy(client, kind), http.StatusOK)

		stored := testserver.Decode[JSON](client.Get(getStudyPath(client.CreateStudy(site.ID, kind))), http.StatusOK)

		assert.Subset(t, stored, preview)
		assert.Equal(t, expectedMethod, stored["method"])
	}
}

func TestStoredStudyRecordsWhereNgCameFrom(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)

	study := client.CreateStudy(client.CreateSite().ID, "level",
		removeInput("flashDensity"), setInput("thunderstormDays", 25), setInput("flashDensitySource", "Keraunic map"))

	calculation, err := study.AsLevelCalculation()
	require.NoError(t, err)
	assert.InDelta(t, 2.5, calculation.FlashDensity, 0)
	assert.Equal(t, api.FlashDensityOriginThunderstormDays, calculation.FlashDensityOrigin)
	assert.Equal(t, new("Keraunic map"), calculation.Inputs.FlashDensitySource)
}

func TestCreateRefusesResultsFromTheClient(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	input := testserver.NewStudyInput(client.CreateSite().ID, "level")
	input["level"] = "none"

	assert.Contains(t, client.Post("/studies", input).RequireInvalidField("level"), "not accepted")
}

func TestCreateRefusesANulCharacterInAName(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	input := testserver.NewStudyInput(client.CreateSite().ID, "ese")
	setFirstItem("points", "name", "Roof\x00")(input["inputs"].(JSON))

	client.Post("/studies", input).RequireStatus(http.StatusUnprocessableEntity)
}

func TestConcurrentIdenticalCreatesStoreOneStudy(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	input := testserver.NewStudyInput(client.CreateSite().ID, "level")

	statusCounts := testserver.CountStatuses(8, func(int) *testserver.Response { return client.Post("/studies", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 7}, statusCounts)
}

func TestCreateConflictsWhenTheIDRepeatsWithOtherInputs(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	input := testserver.NewStudyInput(client.CreateSite().ID, "level")
	client.Post("/studies", input).RequireStatus(http.StatusCreated)

	input["inputs"].(JSON)["heightM"] = 11

	client.Post("/studies", input).RequireStatus(http.StatusConflict)
}

func TestRepeatedCreateSucceedsAfterADowngrade(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	input := testserver.NewStudyInput(client.CreateSite().ID, "level")
	client.Post("/studies", input).RequireStatus(http.StatusCreated)

	client.SetPlan(api.PlanIDFree).Post("/studies", input).RequireStatus(http.StatusOK)
}

func TestStudiesCanBeReadAndDeletedButNotCreatedAfterADowngrade(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	study := client.CreateStudy(client.CreateSite().ID, "level")

	client.SetPlan(api.PlanIDFree)

	client.Post("/studies", testserver.NewStudyInput(study.SiteID, "level")).RequireError(http.StatusForbidden, "plan_limit")
	client.Get(getStudyPath(study)).RequireStatus(http.StatusOK)
	client.Delete(getStudyPath(study)).RequireStatus(http.StatusNoContent)
}

func TestCreateNeedsTheInvitedProfessionalsOwnPlan(t *testing.T) {
	t.Parallel()
	admin := startWithProfessional(t)
	site := admin.CreateSite()
	guest := admin.Server.CreateCompanyAdmin(api.PlanIDFree)
	admin.Server.AddSiteMember(site.ID, guest, api.SiteRoleProfessional)

	guest.Post("/studies", testserver.NewStudyInput(site.ID, "level")).RequireError(http.StatusForbidden, "plan_limit")
}

func TestStudiesAreClosedToTheCustomerAndViewersOfTheSite(t *testing.T) {
	t.Parallel()
	professional := startWithProfessional(t)
	server := professional.Server
	customer, viewer := server.CreateCustomer(api.PlanIDProSolo), server.CreateCompanyAdmin(api.PlanIDProSolo)
	site := customer.CreateSite()
	server.AddSiteMember(site.ID, professional, api.SiteRoleProfessional)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	study := professional.CreateStudy(site.ID, "level")

	for _, client := range []*testserver.Client{customer, viewer} {
		client.Post("/studies", testserver.NewStudyInput(site.ID, "level")).RequireStatus(http.StatusForbidden)
		client.Get(getStudyPath(study)).RequireStatus(http.StatusForbidden)
		client.Delete(getStudyPath(study)).RequireStatus(http.StatusForbidden)
		client.Get("/studies?siteId=" + site.ID.String()).RequireStatus(http.StatusForbidden)
		studyIDs, _ := listStudyIDs(client, "")
		assert.Empty(t, studyIDs)
	}
}

func TestListPagesThroughTheStudiesOfOneSiteNewestFirst(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	site := client.CreateSite()
	older := client.CreateStudy(site.ID, "level")
	client.Server.Clock.Advance(time.Minute)
	newer := client.CreateStudy(site.ID, "ese")
	client.CreateStudy(client.CreateSite().ID, "level")
	query := "limit=1&siteId=" + site.ID.String()

	firstIDs, cursor := listStudyIDs(client, query)
	require.NotNil(t, cursor)
	secondIDs, lastCursor := listStudyIDs(client, query+"&cursor="+*cursor)

	assert.Equal(t, []uuid.UUID{newer.ID}, firstIDs)
	assert.Equal(t, []uuid.UUID{older.ID}, secondIDs)
	assert.Nil(t, lastCursor)
}

func TestListWithoutASiteOmitsOtherCompanies(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	study := client.CreateStudy(client.CreateSite().ID, "level")
	outsider := client.Server.CreateCompanyAdmin(api.PlanIDProSolo)
	outsider.CreateStudy(outsider.CreateSite().ID, "level")

	studyIDs, _ := listStudyIDs(client, "")

	assert.Equal(t, []uuid.UUID{study.ID}, studyIDs)
}

func TestDeletedStudyIsNotFound(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	study := client.CreateStudy(client.CreateSite().ID, "level")

	client.Delete(getStudyPath(study)).RequireStatus(http.StatusNoContent)

	client.Get(getStudyPath(study)).RequireError(http.StatusNotFound, "not_found")
}

func TestOnlyItsAuthorOrTheSitesAdminCanDeleteAStudy(t *testing.T) {
	t.Parallel()
	admin := startWithProfessional(t).SetPlan(api.PlanIDProTeam)
	author, auditor := admin.Server.CreateTechnician(admin), admin.Server.CreateCompanyAdmin(api.PlanIDProSolo)
	site := author.CreateSite()
	admin.Server.AddSiteMember(site.ID, auditor, api.SiteRoleProfessional)

	for user, expectedStatus := range map[*testserver.Client]int{
		author: http.StatusNoContent, admin: http.StatusNoContent, auditor: http.StatusForbidden,
	} {
		path := getStudyPath(author.CreateStudy(site.ID, "level"))

		assert.Equal(t, user != auditor, testserver.Decode[api.Study](user.Get(path), http.StatusOK).CanDelete)
		user.Delete(path).RequireStatus(expectedStatus)
	}
}

func TestStudyIsFlaggedOnlyWhenTheSiteChangesToOtherDimensions(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)
	setHeight := func(heightM float64) func(*api.SiteInput) {
		return func(input *api.SiteInput) {
			input.LengthM, input.WidthM, input.HeightM = new(20.0), new(10.0), &heightM
		}
	}

	// The site starts 12 m high, and the study is of a building 10 m high.
	for newHeightM, expected := range map[float64]bool{12: false, 10: false, 15: true} {
		site := client.CreateSite(setHeight(12))
		study := client.CreateStudy(site.ID, "level")
		input := testserver.NewSiteInput()
		input.Version = &site.Version
		setHeight(newHeightM)(&input)
		client.Put("/sites/"+site.ID.String(), input).RequireStatus(http.StatusOK)

		reloaded := testserver.Decode[api.Study](client.Get(getStudyPath(study)), http.StatusOK)

		assert.Equal(t, expected, reloaded.HasSiteChanged, "newHeightM %v", newHeightM)
	}
}
