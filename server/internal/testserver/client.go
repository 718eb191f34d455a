package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

const requestTimeout = 2 * time.Minute

// Client calls the API, as a user when it has a token.
type Client struct {
	Server *Server
	Token  string
	User   api.User

	headers map[string]string
}

func newHTTPClient() *http.Client {
	return &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 64}}
}

// NewClient returns a client that sends token as its bearer token; "" sends none.
func (s *Server) NewClient(token string) *Client {
	return &Client{Server: s, Token: token}
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.headers = map[string]string{}
	maps.Copy(client.headers, c.headers)
	client.headers[name] = value
	return &client
}

// WithServer returns a copy of the client that calls another instance.
func (c *Client) WithServer(server *Server) *Client {
	client := *c
	client.Server = server
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request without a body.
func (c *Client) Delete(path string) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.Server.T.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.Server.T, err)
	return c.SendBytes(method, path, "application/json", encodedBody)
}

// Upload sends a multipart form: the fields, then the content as the part named "file".
func (c *Client) Upload(method, path string, fields map[string]string, fileName string, content []byte) *Response {
	t := c.Server.T
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendBytes(method, path, form.FormDataContentType(), body.Bytes())
}

// SendBytes sends a request and fails the test when the response does not match openapi.yaml.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	c.Server.T.Helper()
	response, err := c.TrySendBytes(method, path, contentType, body)
	require.NoError(c.Server.T, err)
	response.assertMatchesContract()
	return response
}

// TrySendBytes sends a request and returns a transport failure instead of failing the test.
func (c *Client) TrySendBytes(method, path, contentType string, body []byte) (*Response, error) {
	request, err := http.NewRequestWithContext(c.Server.T.Context(), method, c.Server.URL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}

	startTime := time.Now()
	response, err := c.Server.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(response.Body)
	return &Response{
		Status:   response.StatusCode,
		Header:   response.Header,
		Body:     responseBody,
		Duration: time.Since(startTime),
		t:        c.Server.T,
		request:  request,
	}, err
}
