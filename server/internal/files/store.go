// Package files stores uploaded images and PDFs under random names in one directory.
// A stored file never changes.
package files

import (
	"bufio"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"sync"
	"syscall"

	"ascent/internal/apperror"
)

const (
	// URLPrefix precedes a file's name in its URL.
	URLPrefix = "/files/"
	// MaxPDFBytes is the size of the largest upload.
	MaxPDFBytes = 200 << 20

	temporaryPrefix = ".upload-"
	sniffBytes      = 512
)

// Kind is the extension of a stored file.
type Kind string

// The kinds of stored file.
const (
	Image Kind = ".jpg"
	PDF   Kind = ".pdf"
)

var namePattern = regexp.MustCompile(`^[a-z2-7]{26,64}\.(jpg|pdf)$`)

// File describes a stored file.
type File struct {
	URL       string `json:"url"`
	SizeBytes int64  `json:"sizeBytes"`
	Kind      Kind   `json:"-"`
	Path      string `json:"-"`
}

// Store is the directory of uploads. Replicas may share it.
type Store struct {
	directory string
	// decodeMutex admits one image at a time, because decoding can take hundreds of megabytes.
	decodeMutex sync.Mutex
}

// NewStore creates directory if it is missing.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create FILES_DIRECTORY: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Find returns the file at url, or an error that matches fs.ErrNotExist.
func (s *Store) Find(url string) (File, error) {
	name, hasPrefix := strings.CutPrefix(url, URLPrefix)
	if !hasPrefix || !namePattern.MatchString(name) {
		return File{}, fs.ErrNotExist
	}
	path := filepath.Join(s.directory, name)
	info, err := os.Stat(path)
	if err != nil {
		return File{}, err
	}
	return File{URL: url, SizeBytes: info.Size(), Kind: Kind(filepath.Ext(name)), Path: path}, nil
}

// Save stores source according to its content. A PDF is streamed, and the caller limits its size.
func (s *Store) Save(source io.Reader) (File, error) {
	reader := bufio.NewReader(source)
	head, err := reader.Peek(sniffBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return File{}, err
	}
	contentType := http.DetectContentType(head)
	if contentType == "application/pdf" {
		return s.write(PDF, reader)
	}
	if format, ok := imageFormats[contentType]; ok {
		return s.saveImage(format, reader)
	}
	return File{}, apperror.New(http.StatusUnsupportedMediaType, "unsupported_file_type",
		"the file contains %s; expected JPEG, PNG, WebP or PDF", contentType)
}

func (s *Store) write(kind Kind, source io.Reader) (File, error) {
	name := strings.ToLower(rand.Text()) + string(kind)
	err := s.writeAtomically(name, source)
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG) {
		return File{}, apperror.New(http.StatusInsufficientStorage, "storage_full", "the server has no space for the file")
	}
	if err != nil {
		return File{}, err
	}
	return s.Find(URLPrefix + name)
}

// writeAtomically leaves either the whole file, flushed to disk, or no file.
func (s *Store) writeAtomically(name string, source io.Reader) error {
	temporary, err := os.CreateTemp(s.directory, temporaryPrefix)
	if err != nil {
		return err
	}
	defer os.Remove(temporary.Name())
	defer temporary.Close()

	if _, err := io.Copy(temporary, source); err != nil {
		return err
	}
	if err := temporary.Sync(); err != nil {
		return err
	}
	if err := os.Rename(temporary.Name(), filepath.Join(s.directory, name)); err != nil {
		return err
	}
	return s.syncDirectory()
}

func (s *Store) syncDirectory() error {
	directory, err := os.Open(s.directory)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}
