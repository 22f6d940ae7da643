package api

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
	"ascent/internal/content"
	"ascent/internal/database"
)

var (
	errInternal            = apperror.New(http.StatusInternalServerError, "internal_error", "the server failed to handle the request")
	errDatabaseUnavailable = apperror.New(http.StatusServiceUnavailable, "database_unavailable", "the database cannot be reached")
)

// handle adapts a handler or middleware that returns its error.
func handle(handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			writeError(c, err)
		}
	}
}

// handleType is handle for a path with a :type parameter.
func handleType(handler func(*gin.Context, content.Type) error) gin.HandlerFunc {
	return handle(func(c *gin.Context) error {
		recordType, err := content.ParseType(c.Param("type"))
		if err != nil {
			return err
		}
		return handler(c, recordType)
	})
}

func respondWith(err error) gin.HandlerFunc {
	return func(c *gin.Context) { writeError(c, err) }
}

func respondToPanic(c *gin.Context, value any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

// writeError sends an apperror.Error as it is. The text of any other error goes only to the log.
func writeError(c *gin.Context, err error) {
	response, isPublic := errors.AsType[*apperror.Error](err)
	if !isPublic {
		_ = c.Error(err)
		response = errInternal
		if database.IsUnavailable(err) {
			response = errDatabaseUnavailable
		}
	}
	if response.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(response.RetryAfter.Seconds()))))
	}
	c.Header("Cache-Control", "no-store")
	c.AbortWithStatusJSON(response.Status, response)
}

// writeResult sends body unless err is set, and returns err.
func writeResult(c *gin.Context, status int, body any, err error) error {
	if err == nil {
		c.JSON(status, body)
	}
	return err
}

// writeItems sends {items} unless err is set, and returns err.
func writeItems(c *gin.Context, items any, err error) error {
	return writeResult(c, http.StatusOK, gin.H{"items": items}, err)
}

// writeStatus sends status with no body unless err is set, and returns err.
func writeStatus(c *gin.Context, status int, err error) error {
	if err == nil {
		c.Status(status)
	}
	return err
}
