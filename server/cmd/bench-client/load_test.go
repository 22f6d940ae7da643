package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func startTarget(t *testing.T, handler http.HandlerFunc, paths ...string) loadOptions {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	options := loadOptions{
		Address:         netip.MustParseAddrPort(server.Listener.Addr().String()),
		ConnectionCount: 2,
		DurationSeconds: 60,
		RequestLimit:    10,
		ExpectedStatus:  http.StatusOK,
	}
	for _, path := range paths {
		options.Requests = append(options.Requests, requestOptions{Method: http.MethodGet, Path: path})
	}
	return options
}

func TestLoadListsRequestsWithAnInvalidResponse(t *testing.T) {
	options := startTarget(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.RawQuery == "fail" {
			writer.WriteHeader(http.StatusInternalServerError)
		}
		_, _ = io.WriteString(writer, request.URL.Path)
	}, "/route", "/empty", "/route?fail")
	options.ExpectedText = "route"

	result, err := generateLoad(options)

	require.NoError(t, err)
	assert.Equal(t, []int{1, 2}, result.InvalidIndexes)
}

func TestLoadReconnectsUntilTheRequestLimit(t *testing.T) {
	var requestCount atomic.Int64
	options := startTarget(t, func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		writer.Header().Set("Connection", "close")
	}, "/")

	_, err := generateLoad(options)

	require.NoError(t, err)
	assert.EqualValues(t, options.RequestLimit, requestCount.Load())
}

func TestSummaryUsesNearestRanks(t *testing.T) {
	var measurements []measurement
	for milliseconds := 200; milliseconds > 0; milliseconds-- {
		measurements = append(measurements, measurement{latency: time.Duration(milliseconds) * time.Millisecond, bodyBytes: 7, isValid: true})
	}

	actual, err := summarizeLoad(measurements, 2*time.Second)

	require.NoError(t, err)
	expected := loadResult{RequestsPerSecond: 100, MedianMilliseconds: 100, P99Milliseconds: 198, MeanBodyBytes: 7, InvalidIndexes: []int{}}
	assert.Equal(t, expected, actual)
}
