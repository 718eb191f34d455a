package monitoring_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/testserver"
)

func TestTimeBeforeAMoveIsAGapOnlyBeyondTheAlertRadius(t *testing.T) {
	for name, testCase := range map[string]struct {
		latOffsetDeg float64
		expectedGaps [][2]float64
	}{
		"4.4 km": {0.04, nil},
		"5.6 km": {0.05, [][2]float64{{0, 10}}},
	} {
		t.Run(name, func(t *testing.T) {
			f := startWithIngestSources(t, map[string]string{"france": franceArea})
			f.sendHeartbeats("france", 0, 10)
			input := testserver.NewSiteInput()
			input.Version, input.Lat = &f.site.Version, new(*f.site.Lat+testCase.latOffsetDeg)

			f.customer.Put("/sites/"+f.site.ID.String(), input).RequireStatus(http.StatusOK)
			f.sendHeartbeats("france", 20)

			assert.ElementsMatch(t, testCase.expectedGaps, f.listGapMinutes())
		})
	}
}
