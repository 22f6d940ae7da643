package api

import (
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
	"ascent/internal/validation"
)

// The limits on a JSON body.
const (
	smallBodyBytes  = 4 << 10
	recordBodyBytes = 256 << 10
)

// bindJSON decodes the body into target, a pointer to a struct, and validates its binding tags.
func bindJSON(c *gin.Context, target any, maxBytes int64) error {
	if err := readJSON(c, target, maxBytes); err != nil {
		return err
	}
	return validation.CheckStruct(target)
}

func readJSON(c *gin.Context, target any, maxBytes int64) error {
	data, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "the body exceeds %d KiB", maxBytes>>10)
	}
	if err != nil {
		return errIncompleteBody
	}
	return validation.DecodeJSON(data, target)
}

var errIncompleteBody = apperror.New(http.StatusBadRequest, "malformed_request", "the body is malformed or ended early")
