package provider

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"fulmara/internal/api"
)

const (
	requestTimeout = 20 * time.Second
	maxBodyBytes   = 20 << 20
)

// Failures that an operator handles differently from a source that cannot be reached.
var (
	ErrUnauthorized = errors.New("credentials refused")
	ErrThrottled    = errors.New("request quota exceeded")
	ErrMalformed    = errors.New("malformed response")
)

var httpClient = &http.Client{Timeout: requestTimeout}

// ClassifyFailure returns the reason to show for an error of a source.
func ClassifyFailure(err error) api.SourceFailureReason {
	switch {
	case errors.Is(err, ErrUnauthorized):
		return api.SourceFailureReasonUnauthorized
	case errors.Is(err, ErrThrottled):
		return api.SourceFailureReasonThrottled
	case errors.Is(err, ErrMalformed):
		return api.SourceFailureReasonMalformed
	default:
		return api.SourceFailureReasonUnreachable
	}
}

// Request is a GET request. Query can hold credentials, so no error includes it.
type Request struct {
	URL    string
	Query  url.Values
	Header http.Header
}

// Response is the metadata of a successful response.
type Response struct {
	StatusCode int
	Header     http.Header
}

// FetchJSON sends the request and decodes the response into body, unless its status is 304.
func FetchJSON(ctx context.Context, request Request, body any) (Response, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, request.URL, nil)
	if err != nil {
		return Response{}, fmt.Errorf("build request: %w", err)
	}
	httpRequest.URL.RawQuery = request.Query.Encode()
	maps.Copy(httpRequest.Header, request.Header)
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		// The outer *url.Error quotes the query.
		return Response{}, fmt.Errorf("GET %s: %w", request.URL, errors.Unwrap(err))
	}
	defer httpResponse.Body.Close()
	if err := decodeResponse(httpResponse, body); err != nil {
		return Response{}, fmt.Errorf("GET %s: status %d: %w", request.URL, httpResponse.StatusCode, err)
	}
	return Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header}, nil
}

func decodeResponse(response *http.Response, body any) error {
	switch response.StatusCode {
	case http.StatusOK, http.StatusNonAuthoritativeInfo:
		content, err := io.ReadAll(io.LimitReader(response.Body, maxBodyBytes))
		if err != nil {
			return fmt.Errorf("read body: %w", err)
		}
		if err := json.Unmarshal(content, body); err != nil {
			return fmt.Errorf("%w: %w", ErrMalformed, err)
		}
		return nil
	case http.StatusNotModified:
		return nil
	case http.StatusUnauthorized, http.StatusForbidden:
		return ErrUnauthorized
	case http.StatusTooManyRequests:
		return ErrThrottled
	default:
		return errors.New("unexpected status")
	}
}

// List decodes a JSON array, or the bare object that some APIs send for a single result.
type List[T any] []T

// UnmarshalJSON implements json.Unmarshaler.
func (l *List[T]) UnmarshalJSON(content []byte) error {
	if content[0] == '{' {
		*l = make([]T, 1)
		return json.Unmarshal(content, &(*l)[0])
	}
	return json.Unmarshal(content, (*[]T)(l))
}

// FormatDegrees writes a coordinate with 4 decimals, the most that MET Norway accepts.
func FormatDegrees(degrees float64) string {
	return strconv.FormatFloat(degrees, 'f', 4, 64)
}
