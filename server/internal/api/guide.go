package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ascent/internal/guide"
)

func (h *handlers) addGuideRoutes(router *gin.RouterGroup) {
	router.GET("/levels/:level", h.serveGuestPage("level", guide.FindLevelPage))
	router.GET("/destinations/:id", h.serveGuestPage("id", guide.FindDestinationPage))
	router.GET("/restaurants/:id", h.serveGuestPage("id", guide.FindRestaurantPage))
	router.GET("/routes/:id", h.serveGuestPage("id", guide.FindRoutePage))
}

// serveGuestPage responds with the page that findPage gives for the path parameter called parameter.
func (h *handlers) serveGuestPage(parameter string, findPage guide.FindPage) gin.HandlerFunc {
	return handle(func(c *gin.Context) error {
		records, status := h.Publisher.Snapshot().Records, http.StatusOK
		page, found := findPage(records, c.Param(parameter))
		if !found {
			page, status = guide.NewNotFoundPage(records), http.StatusNotFound
		}
		document, err := page.Render()
		if err != nil {
			return err
		}
		c.Header("Content-Security-Policy", guide.ContentSecurityPolicy)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Referrer-Policy", "no-referrer")
		c.Header("Cache-Control", "no-cache")
		c.Data(status, "text/html; charset=utf-8", document)
		return nil
	})
}
