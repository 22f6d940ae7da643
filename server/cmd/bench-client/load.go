package main

import (
	"bytes"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"runtime/debug"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	// responseTimeout is how long the last responses may take after the load's duration.
	responseTimeout = 15 * time.Second
	// gcPercent makes collections rare, because they would add to the measured latencies.
	gcPercent = 1000
)

type loadOptions struct {
	Address         netip.AddrPort
	ConnectionCount int
	// The load repeats Requests in order, and ends at DurationSeconds or after RequestLimit of them.
	Requests        []requestOptions
	DurationSeconds float64
	RequestLimit    int
	// A valid response has ExpectedStatus and a body that contains ExpectedText.
	ExpectedStatus int
	ExpectedText   string
}

type requestOptions struct {
	Method, Path, Body string
	Headers            map[string]string
}

type loadResult struct {
	RequestsPerSecond  float64 `json:"requestsPerSecond"`
	MedianMilliseconds float64 `json:"medianMilliseconds"`
	P99Milliseconds    float64 `json:"p99Milliseconds"`
	MeanBodyBytes      int     `json:"meanBodyBytes"`
	// InvalidIndexes lists the Requests that had an invalid response.
	InvalidIndexes []int `json:"invalidIndexes"`
}

type measurement struct {
	requestIndex int
	latency      time.Duration
	bodyBytes    int
	isValid      bool
}

// load is a closed loop: each connection sends its next request when a response is complete.
type load struct {
	loadOptions
	encodedRequests [][]byte
	endTime         time.Time
	sentCount       atomic.Int64
}

func generateLoad(options loadOptions) (loadResult, error) {
	l, err := newLoad(options)
	if err != nil {
		return loadResult{}, err
	}
	debug.SetGCPercent(gcPercent)
	startTime := time.Now()
	l.endTime = startTime.Add(time.Duration(options.DurationSeconds * float64(time.Second)))
	measurements := make([][]measurement, options.ConnectionCount)
	var group errgroup.Group
	for index := range measurements {
		group.Go(func() (err error) {
			measurements[index], err = l.runConnection()
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return loadResult{}, err
	}
	elapsed := time.Since(startTime)
	return summarizeLoad(slices.Concat(measurements...), elapsed)
}

func newLoad(options loadOptions) (*load, error) {
	if !options.Address.Addr().IsLoopback() {
		return nil, fmt.Errorf("address %s is not a loopback address", options.Address)
	}
	if len(options.Requests) == 0 {
		return nil, errors.New("requests is empty")
	}
	l := &load{loadOptions: options}
	for _, request := range options.Requests {
		encoded, err := request.encode(options.Address)
		if err != nil {
			return nil, err
		}
		l.encodedRequests = append(l.encodedRequests, encoded)
	}
	return l, nil
}

func (r requestOptions) encode(address netip.AddrPort) ([]byte, error) {
	request, err := http.NewRequest(r.Method, "http://"+address.String()+r.Path, strings.NewReader(r.Body))
	if err != nil {
		return nil, err
	}
	for name, value := range r.Headers {
		request.Header.Set(name, value)
	}
	var encoded bytes.Buffer
	err = request.Write(&encoded)
	return encoded.Bytes(), err
}

func (l *load) runConnection() ([]measurement, error) {
	client := connection{address: l.Address.String(), deadline: l.endTime.Add(responseTimeout)}
	defer client.close()
	expectedText := []byte(l.ExpectedText)
	var measurements []measurement
	for {
		startTime, sentCount := time.Now(), int(l.sentCount.Add(1))
		if startTime.After(l.endTime) || sentCount > l.RequestLimit {
			return measurements, nil
		}
		index := (sentCount - 1) % len(l.encodedRequests)
		status, body, err := client.send(l.encodedRequests[index])
		if err != nil {
			return nil, err
		}
		measurements = append(measurements, measurement{
			requestIndex: index,
			latency:      time.Since(startTime),
			bodyBytes:    len(body),
			isValid:      status == l.ExpectedStatus && bytes.Contains(body, expectedText),
		})
	}
}
