package site_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func createSiteAtAddress(t *testing.T, address string) api.Site {
	return createCustomer(t, api.PlanIDFree).CreateSite(func(input *api.SiteInput) {
		input.Address, input.Lat, input.Lng = address, nil, nil
	})
}

func TestSiteIsPlacedApproximatelyWhenOnlyItsAddressIsGiven(t *testing.T) {
	site := createSiteAtAddress(t, "Rua de Lisboa 3, Porto")

	require.NotNil(t, site.Lat)
	assert.InDelta(t, 41.15, *site.Lat, 0.01)
	assert.Contains(t, site.Labels, api.SiteLabelApproximateLocation)
}

func TestSiteHasNoCoordinatesWhenItsTownIsUnknown(t *testing.T) {
	assert.Nil(t, createSiteAtAddress(t, "1 rue Haute, Nullepartville").Lat)
}

func TestSiteHasNoCoordinatesWhenItsTownIsAmbiguous(t *testing.T) {
	assert.Nil(t, createSiteAtAddress(t, "Valencia").Lat)
}

func TestLongitudeZeroIsKept(t *testing.T) {
	site := createCustomer(t, api.PlanIDFree).CreateSite(func(input *api.SiteInput) { input.Lng = new(0.0) })

	assert.Equal(t, new(0.0), site.Lng)
}

func TestGeocodingNamesCountriesInTheUsersLanguage(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree).SetLanguage(api.LanguageFr)

	localities := testserver.Decode[api.LocalityList](customer.Get("/geocode?address=Madrid"), http.StatusOK)

	require.Len(t, localities.Items, 1)
	assert.Equal(t, "Espagne", localities.Items[0].CountryName)
}
