package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/contract"
)

// Without keep-alive, no idle connection delays the shutdown of a test's server.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// JSON is a JSON object in a request.
type JSON = map[string]any

// RawBody is a request body that is sent unchanged.
type RawBody struct {
	ContentType string
	Reader      io.Reader
}

// Client calls one instance, as the user that Token names or signed out.
type Client struct {
	Server *Server
	Token  string
	User   contract.User
	// Header is added to every request.
	Header http.Header
	t      testing.TB
}

// NewClient returns a client that is signed out.
func (s *Server) NewClient() *Client {
	return &Client{Server: s, Header: http.Header{}, t: s.t}
}

// WithServer returns a client with the same session that calls another instance.
func (c *Client) WithServer(server *Server) *Client {
	copied := *c
	copied.Server = server
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends body, which is nil, a RawBody, or a value to encode as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TrySend is Send for a request whose connection is expected to fail.
func (c *Client) TrySend(method, path string, body any) (*Response, error) {
	raw, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		encoded, err := json.Marshal(body)
		if err != nil {
			return nil, err
		}
		raw = RawBody{ContentType: "application/json", Reader: bytes.NewReader(encoded)}
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.Server.URL+path, raw.Reader)
	if err != nil {
		return nil, err
	}
	request.Header = c.Header.Clone()
	if raw.ContentType != "" {
		request.Header.Set("Content-Type", raw.ContentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	content, err := io.ReadAll(response.Body)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.t}, err
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool {
	return r.Status >= 200 && r.Status < 300
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.True(r.t, r.IsSuccess(), "status %d: %s", r.Status, r.Body)
}

// RequireError fails the test unless the response is this API error, and returns its body.
func (r *Response) RequireError(status int, code contract.ErrorCode) contract.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var body contract.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code)
	return body
}

// RequireFieldError fails the test unless the response is a validation failure that names field.
func (r *Response) RequireFieldError(field string) {
	r.t.Helper()
	require.Contains(r.t, r.RequireError(http.StatusBadRequest, contract.ErrorCodeValidationFailed).FieldErrors, field)
}

// Decode requires a 2xx response and decodes its JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
