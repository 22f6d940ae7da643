package api

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"ascent/internal/content"
)

func (h *handlers) listPublishedRecords(c *gin.Context, recordType content.Type) error {
	list := h.Publisher.Snapshot().Lists[recordType]
	header := c.Writer.Header()
	header.Set("Etag", list.ETag)
	header.Set("Cache-Control", "public, no-cache")
	header.Add("Vary", "Accept-Encoding")
	// This is the weak comparison of RFC 9110, against each tag in the list.
	if strings.Contains(c.GetHeader("If-None-Match"), strings.TrimPrefix(list.ETag, "W/")) {
		c.Status(http.StatusNotModified)
		return nil
	}
	body := list.JSON
	if acceptsGzip(c.GetHeader("Accept-Encoding")) {
		header.Set("Content-Encoding", "gzip")
		body = list.Gzip
	}
	c.Data(http.StatusOK, "application/json; charset=utf-8", body)
	return nil
}

func acceptsGzip(acceptEncoding string) bool {
	for entry := range strings.SplitSeq(acceptEncoding, ",") {
		coding, parameter, hasParameter := strings.Cut(entry, ";")
		if strings.TrimSpace(coding) != "gzip" {
			continue
		}
		if !hasParameter {
			return true
		}
		quality, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
		return err == nil && quality > 0
	}
	return false
}
