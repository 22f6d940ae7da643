package api

import (
	"cmp"
	"math"
	"net/http"
	"slices"
	"strconv"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
	"ascent/internal/content"
	"ascent/internal/validation"
)

const maxHistoryPageSize = 100

func (h *handlers) listHistory(c *gin.Context) error {
	filter, err := parseHistoryFilter(c)
	if err != nil {
		return err
	}
	page, err := h.Content.ListHistory(c.Request.Context(), filter)
	return writeResult(c, http.StatusOK, page, err)
}

func (h *handlers) restoreHistoryEntry(c *gin.Context) error {
	entryID, err := strconv.ParseInt(c.Param("id"), 10, 64)
	if err != nil {
		return apperror.NotFound("history entry")
	}
	record, err := h.Content.Restore(c.Request.Context(), getEditorEmail(c), entryID)
	return writeResult(c, http.StatusOK, record, err)
}

func parseHistoryFilter(c *gin.Context) (content.HistoryFilter, error) {
	filter := content.HistoryFilter{Type: content.Type(c.Query("type")), RecordID: c.Query("recordId")}
	if filter.Type != "" && !slices.Contains(content.Types, filter.Type) {
		return filter, apperror.Invalid("type", "invalid_choice", "must be one of: %s", content.Types)
	}
	if filter.RecordID != "" && !validation.IsUUID(filter.RecordID) {
		return filter, apperror.Invalid("recordId", "invalid_format", "is not a valid id")
	}
	var beforeErr, limitErr error
	filter.Before, beforeErr = parsePositiveQuery(c, "before", math.MaxInt)
	filter.Limit, limitErr = parsePositiveQuery(c, "limit", maxHistoryPageSize)
	return filter, cmp.Or(beforeErr, limitErr)
}

// parsePositiveQuery returns 0 when the parameter is absent.
func parsePositiveQuery(c *gin.Context, name string, maxValue int) (int, error) {
	if c.Query(name) == "" {
		return 0, nil
	}
	value, err := strconv.Atoi(c.Query(name))
	if err != nil || value < 1 || value > maxValue {
		return 0, apperror.Invalid(name, "out_of_range", "must be an integer from 1 to %d", maxValue)
	}
	return value, nil
}
