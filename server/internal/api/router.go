// Package api serves the HTTP interface that openapi.yaml describes.
package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"ascent/internal/apperror"
	"ascent/internal/attention"
	"ascent/internal/auth"
	"ascent/internal/config"
	"ascent/internal/content"
	"ascent/internal/files"
	"ascent/internal/navigation"
	"ascent/internal/realtime"
)

// Dependencies is what the handlers use.
type Dependencies struct {
	config.Config
	Accounts           *auth.Service
	Content            *content.Store
	Publisher          *content.Publisher
	Files              *files.Store
	Navigation         *navigation.Service
	Hub                *realtime.Hub
	FindAttentionItems func() []attention.Item
	Now                func() time.Time
	Logger             *slog.Logger
	// StallTimeout is how long an upload or a download may make no progress.
	StallTimeout time.Duration
}

type handlers struct {
	Dependencies
}

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the handler of every path.
func NewRouter(dependencies Dependencies) (*gin.Engine, error) {
	h := &handlers{dependencies}
	router := gin.New()
	if err := router.SetTrustedProxies(h.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true

	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, respondToPanic))
	if len(h.AllowedOrigins) > 0 {
		router.Use(h.newCORSMiddleware())
	}
	router.NoRoute(respondWith(apperror.NotFound("path")))
	router.NoMethod(respondWith(apperror.New(http.StatusMethodNotAllowed, "method_not_allowed", "the path does not accept this method")))

	h.addPublicRoutes(router)
	h.addGuideRoutes(router.Group("/guide"))
	h.addEditorRoutes(router.Group("/editor", forbidCaching, limitDatabaseTime))
	return router, nil
}

func (h *handlers) addPublicRoutes(router *gin.Engine) {
	readMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(readMethods, "/health", h.getHealth)
	router.GET("/content/:type", handleType(h.listPublishedRecords))
	router.GET("/live", h.watchChanges)
	router.Match(readMethods, "/files/:name", limitDatabaseTime, handle(h.getFile))
	router.POST("/navigate", limitRate(h.NavigateRateLimit), handle(h.navigate))
	router.POST("/geocode", limitRate(h.NavigateRateLimit), handle(h.geocode))
}

func (h *handlers) addEditorRoutes(router *gin.RouterGroup) {
	anonymous := router.Group("", limitRate(h.LoginRateLimit))
	anonymous.POST("/login", handle(h.signIn))
	anonymous.POST("/password-reset", handle(h.requestPasswordReset))
	anonymous.POST("/password-reset/confirm", handle(h.confirmPasswordReset))

	editor := router.Group("", handle(h.requireSession))
	editor.POST("/logout", handle(h.signOut))
	editor.GET("/me", getCurrentEditor)
	editor.POST("/password", handle(h.changePassword))
	editor.GET("/summary", handle(h.getSummary))
	editor.GET("/attention", h.listAttentionItems)
	editor.GET("/history", handle(h.listHistory))
	editor.POST("/history/:id/restore", handle(h.restoreHistoryEntry))
	editor.POST("/files", handle(h.uploadFile))
	editor.POST("/imports/timetable", handle(h.previewTimetableImport))
	editor.POST("/imports/holidays", handle(h.previewHolidayImport))
	editor.POST("/imports/holidays/save", handle(h.saveHolidayImport))

	records := editor.Group("/content/:type")
	records.GET("", handleType(h.listRecords))
	records.POST("", handleType(h.createRecord))
	records.GET("/:id", handleType(h.getRecord))
	records.PUT("/:id", handleType(h.updateRecord))
	records.DELETE("/:id", handleType(h.deleteRecord))
	records.POST("/:id/publish", handleType(h.setPublished(true)))
	records.POST("/:id/unpublish", handleType(h.setPublished(false)))
	records.GET("/:id/references", handleType(h.listReferrers))

	accounts := editor.Group("/accounts", handle(requireAdmin))
	accounts.GET("", handle(h.listAccounts))
	accounts.POST("", handle(h.inviteAccount))
	accounts.PUT("/:id", handle(h.changeAccountRole))
	accounts.DELETE("/:id", handle(h.removeAccount))
}
