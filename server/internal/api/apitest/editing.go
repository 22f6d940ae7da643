package apitest

import (
	"net/http"
)

// TrySignIn posts the credentials.
func (c *Client) TrySignIn(email, password string) *Response {
	c.t.Helper()
	return c.Post("/editor/login", Object{"email": email, "password": password})
}

// SignIn returns a copy of c with a new token for the account.
func (c *Client) SignIn(email, password string) *Client {
	c.t.Helper()
	return c.WithToken(c.TrySignIn(email, password).RequireOK().String("token"))
}

// Create saves a draft and returns it.
func (c *Client) Create(recordType string, record Object) Object {
	c.t.Helper()
	return c.Post("/editor/content/"+recordType, record).RequireStatus(http.StatusCreated).Object()
}

// CreatePublished saves and publishes a record and returns it.
func (c *Client) CreatePublished(recordType string, record Object) Object {
	c.t.Helper()
	return c.Publish(recordType, c.Create(recordType, record)).RequireOK()
}

// Read returns the stored state of record.
func (c *Client) Read(recordType string, record Object) Object {
	c.t.Helper()
	return c.Get(RecordPath(recordType, record)).RequireOK()
}

// Update sends record with PUT.
func (c *Client) Update(recordType string, record Object) *Response {
	c.t.Helper()
	return c.Do(http.MethodPut, RecordPath(recordType, record), record)
}

// Publish publishes record.
func (c *Client) Publish(recordType string, record Object) *Response {
	c.t.Helper()
	return c.Post(RecordPath(recordType, record)+"/publish", nil)
}

// Unpublish returns record to draft.
func (c *Client) Unpublish(recordType string, record Object) *Response {
	c.t.Helper()
	return c.Post(RecordPath(recordType, record)+"/unpublish", nil)
}

// Delete deletes record.
func (c *Client) Delete(recordType string, record Object) *Response {
	c.t.Helper()
	return c.Do(http.MethodDelete, RecordPath(recordType, record), nil)
}

// List returns the items of the response at path.
func (c *Client) List(path string) []Object {
	c.t.Helper()
	return c.Get(path).RequireOK().List("items")
}

// UploadFile stores data and returns its URL.
func (c *Client) UploadFile(data []byte) string {
	c.t.Helper()
	return c.Upload("/editor/files", data).RequireStatus(http.StatusCreated).Object().String("url")
}

// NewIssue uploads a PDF and returns the body of an issue of periodical that refers to it.
func (c *Client) NewIssue(periodical Object) Object {
	c.t.Helper()
	return Fixture("issues").With("periodicalId", periodical.ID()).With("pdfUrl", c.UploadFile(PDF(SmallPDFBytes)))
}

// RecordPath returns the editor API's path of record.
func RecordPath(recordType string, record Object) string {
	return "/editor/content/" + recordType + "/" + record.ID()
}
