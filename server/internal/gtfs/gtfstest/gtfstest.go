// Package gtfstest builds GTFS zips for tests.
package gtfstest

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// Files maps the name of a zip entry to its content.
type Files map[string]string

// EncodeFeed returns a zip of files.
func EncodeFeed(t require.TestingT, files Files) []byte {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	for name, content := range files {
		entry, err := writer.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Store})
		require.NoError(t, err)
		_, err = entry.Write([]byte(content))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

// WriteFeed writes a zip of files to a temporary directory and returns its path.
func WriteFeed(t testing.TB, files Files) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "feed.zip")
	require.NoError(t, os.WriteFile(path, EncodeFeed(t, files), 0o600))
	return path
}
