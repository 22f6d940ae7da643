package files

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"
)

// DeleteUnreferenced deletes the uploads written before cutoff that are not in referencedURLs,
// including temporary files left by a killed server. Files that the store did not create are kept.
func (s *Store) DeleteUnreferenced(referencedURLs []string, cutoff time.Time) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		name := entry.Name()
		isUpload := namePattern.MatchString(name) || strings.HasPrefix(name, temporaryPrefix)
		if !isUpload || slices.Contains(referencedURLs, URLPrefix+name) {
			continue
		}
		err := deleteIfOlder(filepath.Join(s.directory, name), cutoff)
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func deleteIfOlder(path string, cutoff time.Time) error {
	info, err := os.Stat(path)
	if err != nil || !info.ModTime().Before(cutoff) {
		return err
	}
	return os.Remove(path)
}
