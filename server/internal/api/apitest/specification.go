package apitest

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type specification struct {
	document *openapi3.T
	router   routers.Router
}

var loadSpecification = sync.OnceValues(func() (specification, error) {
	for _, contentType := range []string{"text/html", "image/jpeg", "application/pdf"} {
		openapi3filter.RegisterBodyDecoder(contentType, openapi3filter.FileBodyDecoder)
	}
	_, sourceFile, _, _ := runtime.Caller(0)
	document, err := openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourceFile), "../../../openapi.yaml"))
	if err != nil {
		return specification{}, err
	}
	if err := document.Validate(context.Background()); err != nil {
		return specification{}, err
	}
	router, err := gorillamux.NewRouter(document)
	return specification{document: document, router: router}, err
})

// LoadDocument returns the parsed openapi.yaml.
func LoadDocument(t *testing.T) *openapi3.T {
	t.Helper()
	loaded, err := loadSpecification()
	require.NoError(t, err)
	return loaded.document
}

// RequireSchema fails the test unless object matches the named schema of openapi.yaml.
func RequireSchema(t *testing.T, name string, object Object) {
	t.Helper()
	require.NoError(t, LoadDocument(t).Components.Schemas[name].Value.VisitJSON(map[string]any(object)))
}

// checkAgainstSpecification requires the Error shape of a request that matches no operation.
func checkAgainstSpecification(request *http.Request, response *Response) {
	t := response.t
	t.Helper()
	loaded, err := loadSpecification()
	require.NoError(t, err)
	route, pathParameters, err := loaded.router.FindRoute(request)
	if err != nil {
		if request.Method != http.MethodOptions {
			RequireSchema(t, "Error", response.Object())
		}
		return
	}
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			// The body is still compressed when the test set Accept-Encoding itself.
			ExcludeResponseBody: response.Header.Get("Content-Encoding") != "",
		},
	}), "%s %s", request.Method, request.URL.Path)
}
