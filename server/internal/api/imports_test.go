package api_test

import (
	"archive/zip"
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/api/apitest"
	"ascent/internal/imports"
)

const (
	timetableImportPath = "/editor/imports/timetable"
	holidayImportPath   = "/editor/imports/holidays"
)

var importPaths = []string{timetableImportPath, holidayImportPath}

func TestTimetableImportPreviewsDepartures(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)

	response := admin.Upload(timetableImportPath, []byte("Saturday\n9:00 am\n")).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"departures": [{"dayType": "saturday", "time": "09:00"}], "errors": []}`, string(response.Body))
}

func TestTimetableImportNamesFaultyRow(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)

	response := admin.Upload(timetableImportPath, []byte("Saturday\n09:00\n08:75\n")).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"departures": [], "errors": [{
		"row": 3, "code": "invalid_time", "value": "08:75",
		"message": "row 3: \"08:75\": not a time from 00:00 to 27:59"
	}]}`, string(response.Body))
}

func TestHolidayImportPreviewsLanguageOfFile(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)

	response := admin.Upload(holidayImportPath, []byte("日期,名稱\n5/4/2027,清明節\n")).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"holidays": [{"date": "2027-04-05", "name": {"en": "", "zh": "清明節"}}], "errors": []}`, string(response.Body))
}

func TestHolidayImportPreviewStoresNothing(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)

	admin.Upload(holidayImportPath, []byte("Date,Name\n5/4/2027,Ching Ming\n")).RequireStatus(http.StatusOK)

	assert.Empty(t, admin.Get("/editor/content/holidays").RequireStatus(http.StatusOK).Object()["items"])
}

func TestImportsRequireSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for _, path := range importPaths {
		server.Public.Upload(path, []byte("Saturday\n09:00\n")).RequireStatus(http.StatusUnauthorized)
	}
}

func TestImportsRefuseFileOverSizeLimit(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	for _, path := range importPaths {
		response := admin.Upload(path, bytes.Repeat([]byte("\n"), imports.MaxFileBytes+1))

		response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large", "")
		assert.Contains(t, string(response.Body), "2 MiB")
	}
}

func TestImportsRefuseZipBomb(t *testing.T) {
	_, admin := apitest.StartWithAdmin(t)
	var bomb bytes.Buffer
	archive := zip.NewWriter(&bomb)
	part, err := archive.Create("xl/workbook.xml")
	require.NoError(t, err)
	_, err = part.Write(make([]byte, imports.MaxUnzippedBytes+1))
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	for _, path := range importPaths {
		response := admin.Upload(path, bomb.Bytes())

		response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large", "")
		assert.Contains(t, string(response.Body), "20 MiB")
	}
}
