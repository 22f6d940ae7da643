package gtfs

import (
	"archive/zip"
	"errors"
	"fmt"
	"path"
	"strings"
)

var errMissingFile = errors.New("required file is missing")

// archive maps the name of a table, such as "stops.txt", to its zip entry.
type archive map[string]*zip.File

// openArchive indexes the directory of zipReader that holds stops.txt.
func openArchive(zipReader *zip.Reader) (archive, error) {
	directories := map[string]archive{}
	var feedDirectories []string
	for _, file := range zipReader.File {
		// Some Windows tools write backslashes as path separators.
		directory, name := path.Split(strings.ReplaceAll(file.Name, `\`, "/"))
		if directories[directory] == nil {
			directories[directory] = archive{}
		}
		directories[directory][name] = file
		if name == stopsTable.name {
			feedDirectories = append(feedDirectories, directory)
		}
	}
	switch len(feedDirectories) {
	case 0:
		return nil, &TableError{File: stopsTable.name, Err: errMissingFile}
	case 1:
		return directories[feedDirectories[0]], nil
	default:
		return nil, fmt.Errorf("zip holds more than one feed, in directories %q", feedDirectories)
	}
}
