package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Client sends requests to one server. A failure to get a valid response fails the test.
type Client struct {
	URL    string
	HTTP   *http.Client
	Header http.Header
	t      *testing.T
}

// NewClient returns a Client for the server at url.
func NewClient(t *testing.T, url string) *Client {
	return &Client{URL: url, HTTP: &http.Client{Transport: &http.Transport{}}, Header: http.Header{}, t: t}
}

// WithHeader returns a copy of c that sends one more header.
func (c *Client) WithHeader(name, value string) *Client {
	result := *c
	result.Header = c.Header.Clone()
	result.Header.Set(name, value)
	return &result
}

// WithToken returns a copy of c that sends a bearer token.
func (c *Client) WithToken(token string) *Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// Token returns the bearer token that c sends.
func (c *Client) Token() string { return strings.TrimPrefix(c.Header.Get("Authorization"), "Bearer ") }

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Do(http.MethodGet, path, nil)
}

// Post sends a POST request, as Do does.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Do(http.MethodPost, path, body)
}

// Do sends body as it is if it is a string or an io.Reader, and otherwise as JSON.
func (c *Client) Do(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.Try(method, path, body)
	require.NoError(c.t, err)
	return response
}

// Try is Do for a request that may lose its connection.
func (c *Client) Try(method, path string, body any) (*Response, error) {
	c.t.Helper()
	received, err := c.HTTP.Do(c.newRequest(method, path, body))
	if err != nil {
		return nil, err
	}
	return c.readResponse(received)
}

func (c *Client) newRequest(method, path string, body any) *http.Request {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, c.encodeBody(body))
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	return request
}

func (c *Client) readResponse(received *http.Response) (*Response, error) {
	c.t.Helper()
	defer received.Body.Close()
	data, err := io.ReadAll(received.Body)
	if err != nil {
		return nil, err
	}
	response := &Response{Status: received.StatusCode, Header: received.Header, Body: data, t: c.t}
	checkAgainstSpecification(received.Request, response)
	return response, nil
}

func (c *Client) encodeBody(body any) io.Reader {
	switch typed := body.(type) {
	case nil:
		return nil
	case string:
		return bytes.NewBufferString(typed)
	case io.Reader:
		return typed
	default:
		data, err := json.Marshal(body)
		require.NoError(c.t, err)
		return bytes.NewReader(data)
	}
}

// Upload posts data as the multipart part "file". The server must not trust the file's name.
func (c *Client) Upload(path string, data []byte) *Response {
	c.t.Helper()
	body, contentType := EncodeUpload(c.t, data)
	return c.WithHeader("Content-Type", contentType).Post(path, bytes.NewReader(body))
}

// EncodeUpload returns the body and the Content-Type that Upload sends.
func EncodeUpload(t *testing.T, data []byte) (body []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, err := form.CreateFormFile("file", "../upload.png")
	require.NoError(t, err)
	_, err = part.Write(data)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}
