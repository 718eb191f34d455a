// Package xweathertest serves strikes on loopback in the documented format of Xweather.
package xweathertest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/geo"
	"fulmara/internal/optional"
)

// The credentials that the server accepts.
const (
	ClientID     = "test-client"
	ClientSecret = "test-client-secret"
)

type object = map[string]any

// Server answers location queries with the ground strikes that have happened by its clock's time.
type Server struct {
	*httptest.Server
	// FailureStatus, when it is not 0, is the status of every response.
	FailureStatus atomic.Int32
	RequestCount  atomic.Int32

	t       testing.TB
	clock   clock.Clock
	mutex   sync.RWMutex
	strikes []api.WeatherEventInput
}

// StartServer runs a server until the test ends.
func StartServer(t testing.TB, clock clock.Clock) *Server {
	server := &Server{t: t, clock: clock}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /lightning/{location}", server.serveQuery)
	server.Server = httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return server
}

// GetEnvironment returns the settings that make the server under test poll this one.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{"XWEATHER_URL": s.URL, "XWEATHER_CLIENT_ID": ClientID, "XWEATHER_CLIENT_SECRET": ClientSecret}
}

// AddStrikes adds past or future strikes.
func (s *Server) AddStrikes(strikes ...api.WeatherEventInput) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.strikes = append(s.strikes, strikes...)
	slices.SortStableFunc(s.strikes, func(first, second api.WeatherEventInput) int { return second.Time.Compare(first.Time) })
}

func (s *Server) serveQuery(writer http.ResponseWriter, request *http.Request) {
	s.RequestCount.Add(1)
	query := request.URL.Query()
	if status := s.FailureStatus.Load(); status != 0 {
		writer.WriteHeader(int(status))
		return
	}
	if query.Get("client_id") != ClientID || query.Get("client_secret") != ClientSecret {
		writer.WriteHeader(http.StatusUnauthorized)
		s.writeJSON(writer, object{"success": false, "error": object{"code": "invalid_client"}, "response": []object{}})
		return
	}

	strikes := s.findStrikes(request)
	skipCount, _ := strconv.Atoi(query.Get("skip"))
	limit, _ := strconv.Atoi(query.Get("limit"))
	records := []object{}
	for _, strike := range strikes[min(skipCount, len(strikes)):min(skipCount+max(limit, 1), len(strikes))] {
		records = append(records, object{
			"id":  strike.ExternalID,
			"loc": object{"lat": strike.Lat, "long": strike.Lng},
			"ob": object{
				"timestamp": strike.Time.Unix(), "dateTimeISO": strike.Time.Format(time.RFC3339),
				"pulse": object{"type": "cg", "peakamp": optional.GetOr(strike.IntensityKA, 0) * 1000},
			},
		})
	}
	body := object{"success": true, "error": nil, "response": records}
	if len(records) == 0 {
		body["error"] = object{"code": "warn_no_data"}
	}
	s.writeJSON(writer, body)
}

func (s *Server) findStrikes(request *http.Request) []api.WeatherEventInput {
	var center geo.Point
	var radiusKm, minuteCount int
	parameters := request.PathValue("location") + " " + request.FormValue("radius") + " " + request.FormValue("from")
	_, err := fmt.Sscanf(parameters, "%f,%f %dkm -%dminutes", &center.Lat, &center.Lng, &radiusKm, &minuteCount)
	assert.NoError(s.t, err, parameters)
	endTime := s.clock.Now()
	startTime := endTime.Add(-time.Duration(minuteCount) * time.Minute)

	s.mutex.RLock()
	defer s.mutex.RUnlock()
	var strikes []api.WeatherEventInput
	for _, strike := range s.strikes {
		isGround := optional.GetOr(strike.DischargeType, api.DischargeTypeGround) == api.DischargeTypeGround
		isInPeriod := !strike.Time.Before(startTime) && !strike.Time.After(endTime)
		if isGround && isInPeriod && geo.ComputeDistanceM(center, geo.Point{Lat: strike.Lat, Lng: strike.Lng}) <= float64(radiusKm)*1000 {
			strikes = append(strikes, strike)
		}
	}
	return strikes
}

func (s *Server) writeJSON(writer http.ResponseWriter, body object) {
	assert.NoError(s.t, json.NewEncoder(writer).Encode(body))
}
