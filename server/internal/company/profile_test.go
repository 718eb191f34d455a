package company_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

func getCompany(member *testserver.Client) api.Company {
	return testserver.Decode[api.Company](member.Get("/company"), http.StatusOK)
}

func uploadLogo(t *testing.T, member *testserver.Client) *testserver.Response {
	return member.Upload(http.MethodPut, "/company/logo", nil, "logo.jpg", picturetest.CreateJPEG(t, 1600, 400))
}

func TestCustomerReadsTheProfileOfTheCompanyThatManagesTheirSite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, customer := server.CreateCompanyAdmin(api.PlanIDFree), server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(admin.CreateSite().ID, customer, api.SiteRoleCustomer)

	admin.Put("/company", api.CompanyInput{Version: new(1), Name: " Rhône Foudre ", Country: new("FR"), Website: new("example.com")})

	expected := api.Company{ID: *admin.User.CompanyID, Version: 2, Name: "Rhône Foudre", Country: new("FR"), Website: new("https://example.com")}
	assert.Equal(t, expected, testserver.Decode[api.Company](customer.Get("/companies/"+expected.ID.String()), http.StatusOK))
}

func TestUpdateConflictsWithAStaleVersion(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)
	admin.Put("/company", api.CompanyInput{Version: new(1), Name: "First"})

	admin.Put("/company", api.CompanyInput{Version: new(1), Name: "Second"}).RequireError(http.StatusConflict, "version_conflict")

	assert.Equal(t, "First", getCompany(admin).Name)
}

func TestInvalidOrPrivilegedProfileFieldIsRefused(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)

	for _, field := range []struct {
		name  string
		value any
	}{
		{"country", "ZZ"}, {"website", "javascript://example.com"}, {"website", "not a site"}, {"email", "nobody"},
		{"verified", true}, {"listed", true}, {"planId", "enterprise"},
	} {
		admin.Put("/company", testserver.JSON{"version": 1, "name": "Firm", field.name: field.value}).RequireInvalidField(field.name)
	}
}

func TestTechnicianCannotChangeTheProfileOrTheLogo(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	technician := server.CreateTechnician(server.CreateCompanyAdmin(api.PlanIDProTeam))

	technician.Put("/company", api.CompanyInput{Version: new(1), Name: "Mine"}).RequireError(http.StatusForbidden, "forbidden")
	uploadLogo(t, technician).RequireError(http.StatusForbidden, "forbidden")
	technician.Delete("/company/logo").RequireError(http.StatusForbidden, "forbidden")
}

func TestLogoIsServedAsAResizedJPEG(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)
	uploadLogo(t, admin).RequireStatus(http.StatusOK)

	logo, err := jpeg.DecodeConfig(bytes.NewReader(admin.Get("/companies/" + admin.User.CompanyID.String() + "/logo").Body))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(800, 200), image.Pt(logo.Width, logo.Height))
}

func TestOutsiderGetsOnlyTheReviewedLogoOfAListedCompany(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateListedCompanyAdmin()
	path := "/companies/" + admin.User.CompanyID.String() + "/logo"
	uploadLogo(t, admin).RequireStatus(http.StatusOK)
	server.CreatePlatformAdmin().ReviewListing(admin.SubmitListing(testserver.NewListingInput()).ID, api.ListingDecisionApprove)
	reviewedLogo := admin.Get(path).Body
	admin.Upload(http.MethodPut, "/company/logo", nil, "new.jpg", picturetest.CreateJPEG(t, 64, 64)).RequireStatus(http.StatusOK)

	response := server.CreateCustomer(api.PlanIDFree).Get(path)

	assert.Equal(t, reviewedLogo, response.RequireStatus(http.StatusOK).Body)
}

func TestLogoIsKeptWhenTheUploadIsNotAnImage(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)
	expected := testserver.Decode[api.Company](uploadLogo(t, admin), http.StatusOK)

	admin.Upload(http.MethodPut, "/company/logo", nil, "logo.jpg", []byte("<svg/>")).RequireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, expected, getCompany(admin))
}

func TestLogoFileIsDeletedWithTheLogo(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDFree)
	uploadLogo(t, admin).RequireStatus(http.StatusOK)

	admin.Delete("/company/logo").RequireStatus(http.StatusOK)
	server.RunJob("delete_queued_files")

	_, err := server.Bucket.List(nil).Next(t.Context())
	assert.ErrorIs(t, err, io.EOF)
	assert.Nil(t, getCompany(admin).LogoID)
}
