//go:build faults

package faults

import (
	"encoding/json"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

const (
	companyCount = 4
	// Each stream sends one request a round, which keeps a sender under the message rate limit.
	roundCount    = 50
	roundInterval = 500 * time.Millisecond
)

// write is a POST request that a client repeats until the server acknowledges it.
type write struct {
	token string
	path  string
	body  any
}

// workload holds streams of writes that run side by side, and what they must leave behind.
type workload struct {
	streams       [][]write
	inspectionIDs []uuid.UUID
	messageIDs    []uuid.UUID
	// Each customer's one site is struck twice, which must give one alert and one e-mail.
	struckSiteIDs     []uuid.UUID
	customerAddresses []string
}

func createWorkload(setup *testserver.Server) *workload {
	w := &workload{}
	for range companyCount {
		w.addCompanyStreams(setup)
	}
	w.addStrikeStreams(setup)
	return w
}

func (w *workload) addCompanyStreams(setup *testserver.Server) {
	admin := setup.CreateCompanyAdmin(api.PlanIDProTeam)
	site := admin.CreateSite()
	setup.AddSiteMember(site.ID, setup.CreateCustomer(api.PlanIDFree), api.SiteRoleCustomer)
	installation := admin.CreateInstallation(site.ID)
	conversation := admin.CreateConversation(api.ConversationInput{SiteID: &site.ID})

	var inspections, messages []write
	for range roundCount {
		inspection := setup.NewInspectionInput(installation.ID, testserver.WithFailedItem(api.InspectionItemKeyRodHead))
		inspection.ID, inspection.Date = new(uuid.New()), api.Date{Time: time.Now().UTC()}
		inspections = append(inspections, write{admin.Token, "/inspections", inspection})
		w.inspectionIDs = append(w.inspectionIDs, *inspection.ID)

		message := api.MessageInput{ID: new(uuid.New()), ConversationID: conversation.ID, Body: "On the roof"}
		messages = append(messages, write{admin.Token, "/messages", message})
		w.messageIDs = append(w.messageIDs, *message.ID)
	}
	w.streams = append(w.streams, inspections, messages)
}

func (w *workload) addStrikeStreams(setup *testserver.Server) {
	streams := make([][]write, 2)
	for index := range roundCount {
		customer := setup.CreateCustomer(api.PlanIDCustomer)
		site := customer.CreateSite(func(input *api.SiteInput) { input.Lat, input.Lng = new(50.0), new(float64(index)) })
		w.struckSiteIDs = append(w.struckSiteIDs, site.ID)
		w.customerAddresses = append(w.customerAddresses, customer.User.Email)
		for streamIndex := range streams {
			batch := testserver.JSON{"source": "test", "events": []any{setup.NewStrike(site, 2000)}}
			streams[streamIndex] = append(streams[streamIndex], write{testserver.IngestAPIKey, "/ingest/weather-events", batch})
		}
	}
	w.streams = append(w.streams, streams...)
}

func (w *workload) startWrites(t *testing.T, balancer *loadBalancer) (waitForAcknowledgements func()) {
	var group sync.WaitGroup
	for _, stream := range w.streams {
		group.Go(func() {
			for _, request := range stream {
				balancer.sendUntilAcknowledged(t, request)
				time.Sleep(roundInterval)
			}
		})
	}
	return group.Wait
}

// loadBalancer alternates between two instances, whether or not they are running.
type loadBalancer struct {
	instances    [2]atomic.Pointer[testserver.Server]
	requestCount atomic.Int64
	activeCount  atomic.Int64
}

func (b *loadBalancer) sendUntilAcknowledged(t *testing.T, request write) {
	body, err := json.Marshal(request.body)
	assert.NoError(t, err)
	assert.Eventually(t, func() bool {
		b.activeCount.Add(1)
		defer b.activeCount.Add(-1)
		instance := b.instances[b.requestCount.Add(1)%2].Load()
		response, err := instance.NewClient(request.token).TrySendBytes(http.MethodPost, request.path, "application/json", body)
		if err != nil || response.Status == http.StatusServiceUnavailable {
			return false
		}
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", request.path, response.Body)
		return true
	}, testserver.WaitTimeout, 20*time.Millisecond, "%s was not acknowledged", request.path)
}

// waitForActiveRequest makes the next fault interrupt a request.
func (b *loadBalancer) waitForActiveRequest() {
	deadline := time.Now().Add(2 * roundInterval)
	for b.activeCount.Load() == 0 && time.Now().Before(deadline) {
		time.Sleep(2 * time.Millisecond)
	}
}
