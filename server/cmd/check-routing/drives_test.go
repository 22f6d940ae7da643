package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ascent/internal/extract/extracttest"
	"ascent/internal/routing"
)

func TestCheckFailsWhenNoDriveCanBeChecked(t *testing.T) {
	for expected, tags := range map[string][]string{
		"the extract has no road for cars":       {"highway=footway"},
		"only 0 of 5 random drives have a route": {"highway=secondary", "access=no"},
	} {
		source := extracttest.Draw(100, "A-B").AddWays("AB", tags...).BuildExtract()

		assert.EqualError(t, checkRandomDrives(source, routing.NewDriveRouter(source), options{driveCount: 5}), expected)
	}
}
