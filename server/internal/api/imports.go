package api

import (
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
	"ascent/internal/imports"
)

var errUnzippedTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "file_too_large",
	"the file exceeds %d MiB once unzipped", imports.MaxUnzippedBytes>>20)

func (h *handlers) previewTimetableImport(c *gin.Context) error {
	return previewImport(h, c, imports.ParseTimetable)
}

func (h *handlers) previewHolidayImport(c *gin.Context) error {
	return previewImport(h, c, imports.ParseHolidays)
}

// previewImport responds with what parse reads from the uploaded file.
func previewImport[Preview any](h *handlers, c *gin.Context, parse func([]byte) (Preview, error)) error {
	upload, err := h.openUpload(c, imports.MaxFileBytes)
	if err != nil {
		return err
	}
	data, err := io.ReadAll(upload)
	if err != nil {
		return err
	}
	preview, err := parse(data)
	if errors.Is(err, imports.ErrUnzippedTooLarge) {
		return errUnzippedTooLarge
	}
	return writeResult(c, http.StatusOK, preview, err)
}
