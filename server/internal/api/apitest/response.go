package apitest

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireOK requires status 200 and returns the decoded body.
func (r *Response) RequireOK() Object {
	r.t.Helper()
	return r.RequireStatus(http.StatusOK).Object()
}

// RequireError fails the test unless the response is this error. field is blank for none.
func (r *Response) RequireError(status int, code, field string) *Response {
	r.t.Helper()
	actual := r.RequireStatus(status).Object()
	require.Equal(r.t, code, actual.String("code"), "body: %s", r.Body)
	require.Equal(r.t, field, actual.String("field"), "body: %s", r.Body)
	return r
}

// Decode unmarshals the body into target.
func (r *Response) Decode(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.Body, target))
}

// Object returns the decoded body.
func (r *Response) Object() (object Object) {
	r.t.Helper()
	r.Decode(&object)
	return object
}

// Object is a JSON object.
type Object map[string]any

// With returns a copy of o with one field set.
func (o Object) With(field string, value any) Object {
	result := maps.Clone(o)
	result[field] = value
	return result
}

// Without returns a copy of o with one field removed.
func (o Object) Without(field string) Object {
	result := maps.Clone(o)
	delete(result, field)
	return result
}

// ID returns the id field.
func (o Object) ID() string { return o.String("id") }

// String returns a string field, or "" if it is missing.
func (o Object) String(field string) string {
	value, _ := o[field].(string)
	return value
}

// Int returns a number field of a decoded object.
func (o Object) Int(field string) int { return int(o[field].(float64)) }

// Object returns an object field of a decoded object.
func (o Object) Object(field string) Object { return o[field].(map[string]any) }

// List returns a field of a decoded object that is an array of objects.
func (o Object) List(field string) []Object {
	objects := []Object{}
	for _, item := range o[field].([]any) {
		objects = append(objects, item.(map[string]any))
	}
	return objects
}

// Pluck returns one string field of each object.
func Pluck(objects []Object, field string) []string {
	values := []string{}
	for _, object := range objects {
		values = append(values, object.String(field))
	}
	return values
}
