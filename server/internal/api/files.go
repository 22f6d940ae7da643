package api

import (
	"errors"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
	"ascent/internal/files"
)

var errFileNotFound = apperror.NotFound("file")

func (h *handlers) uploadFile(c *gin.Context) error {
	upload, err := h.openUpload(c, files.MaxPDFBytes)
	if err != nil {
		return err
	}
	file, err := h.Files.Save(upload)
	return writeResult(c, http.StatusCreated, file, err)
}

func (h *handlers) getFile(c *gin.Context) error {
	file, err := h.Files.Find(files.URLPrefix + c.Param("name"))
	if errors.Is(err, fs.ErrNotExist) {
		return errFileNotFound
	}
	if err != nil {
		return err
	}
	cacheControl, err := h.authorizeFile(c, file)
	if err != nil {
		return err
	}
	c.Header("Cache-Control", cacheControl)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Writer = downloadWriter{ResponseWriter: c.Writer, transfer: h.newTransfer(c)}
	c.File(file.Path)
	return nil
}

// authorizeFile returns the Cache-Control under which this client may have file.
func (h *handlers) authorizeFile(c *gin.Context, file files.File) (string, error) {
	switch {
	case file.Kind == files.Image:
		return "public, max-age=31536000, immutable", nil
	case h.Publisher.Snapshot().HasPDF(file.URL):
		// Caches must revalidate, so that unpublishing takes effect.
		return "public, no-cache", nil
	case c.GetHeader("Authorization") == "":
		return "", errFileNotFound
	default:
		return "private, no-store", h.requireSession(c)
	}
}
