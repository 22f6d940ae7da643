package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
)

// NewStartupHandler answers every request with 503, until the real router replaces it.
func NewStartupHandler() *gin.Engine {
	router := gin.New()
	router.NoRoute(respondWith(apperror.New(http.StatusServiceUnavailable, "not_ready", "the server is still loading")))
	return router
}

// getHealth runs no query, because every phone polls it to detect its connection.
func (h *handlers) getHealth(c *gin.Context) {
	databaseState := "up"
	if h.Publisher.IsDatabaseDown() {
		databaseState = "down"
	}
	forbidCaching(c)
	c.JSON(http.StatusOK, gin.H{"status": "ok", "database": databaseState})
}
