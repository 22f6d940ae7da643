package api

import (
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
)

// multipartOverheadBytes allows for the boundaries, part headers and other fields of an upload.
const multipartOverheadBytes = 64 << 10

// transfer replaces the server's fixed deadlines with ones that advance while data moves.
type transfer struct {
	controller   *http.ResponseController
	stallTimeout time.Duration
}

func (h *handlers) newTransfer(c *gin.Context) transfer {
	return transfer{controller: http.NewResponseController(c.Writer), stallTimeout: h.StallTimeout}
}

func (t transfer) extendDeadlines() error {
	deadline := time.Now().Add(t.stallTimeout)
	return errors.Join(t.controller.SetReadDeadline(deadline), t.controller.SetWriteDeadline(deadline))
}

// downloadWriter is a response that may take any time as long as it does not stall.
type downloadWriter struct {
	gin.ResponseWriter
	transfer
}

func (w downloadWriter) Write(data []byte) (int, error) {
	if err := w.extendDeadlines(); err != nil {
		return 0, err
	}
	return w.ResponseWriter.Write(data)
}

// uploadReader is the file part of a request. Every error but io.EOF is an apperror.Error.
type uploadReader struct {
	transfer
	part        io.Reader
	errTooLarge error
}

func (r uploadReader) Read(buffer []byte) (int, error) {
	if err := r.extendDeadlines(); err != nil {
		return 0, errIncompleteBody
	}
	count, err := r.part.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) {
		return count, err
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return count, r.errTooLarge
	}
	return count, errIncompleteBody
}

// openUpload streams the multipart part named "file", which may have up to maxBytes.
func (h *handlers) openUpload(c *gin.Context, maxBytes int64) (io.Reader, error) {
	errTooLarge := apperror.New(http.StatusRequestEntityTooLarge, "file_too_large", "the file exceeds %d MiB", maxBytes>>20)
	if c.Request.ContentLength > maxBytes+multipartOverheadBytes {
		return nil, errTooLarge
	}
	upload := h.newTransfer(c)
	if err := upload.extendDeadlines(); err != nil {
		return nil, errIncompleteBody
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes+multipartOverheadBytes)
	part, err := findFilePart(c.Request)
	if err != nil {
		return nil, apperror.Invalid("file", "required", "is required, as a part of a multipart/form-data body")
	}
	return uploadReader{transfer: upload, part: http.MaxBytesReader(c.Writer, part, maxBytes), errTooLarge: errTooLarge}, nil
}

func findFilePart(request *http.Request) (io.ReadCloser, error) {
	parts, err := request.MultipartReader()
	if err != nil {
		return nil, err
	}
	for {
		part, err := parts.NextPart()
		if err != nil || part.FormName() == "file" {
			return part, err
		}
	}
}
