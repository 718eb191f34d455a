// Package providertest serves scripted responses on loopback, for the tests of source clients.
package providertest

import (
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
)

// Response is what the server answers to every request.
type Response struct {
	Status int
	Header http.Header
	Body   string
}

// Server records its requests.
type Server struct {
	*httptest.Server

	mutex    sync.Mutex
	response Response
	requests []*http.Request
}

// StartServer runs a server until the test ends.
func StartServer(t testing.TB, response Response) *Server {
	server := &Server{response: response}
	server.Server = httptest.NewServer(http.HandlerFunc(server.serveResponse))
	t.Cleanup(server.Close)
	return server
}

// SetResponse changes the answer to later requests.
func (s *Server) SetResponse(response Response) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.response = response
}

// ListRequests returns the requests so far, in order.
func (s *Server) ListRequests() []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

func (s *Server) serveResponse(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requests = append(s.requests, request.Clone(request.Context()))
	maps.Copy(writer.Header(), s.response.Header)
	writer.WriteHeader(s.response.Status)
	_, _ = io.WriteString(writer, s.response.Body) // It fails only when the client has disconnected.
}
