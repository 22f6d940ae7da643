package api

import (
	"context"
	"log/slog"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/go-chi/httprate"

	"ascent/internal/apperror"
)

const (
	// databaseTimeout is below the app's 15-second timeout, so that the app receives the 503.
	databaseTimeout    = 10 * time.Second
	rateLimitWindow    = time.Minute
	preflightCacheTime = 2 * time.Hour
)

// unloggedRoutes take nearly all of the traffic, so only their failures are logged.
var unloggedRoutes = []string{"/content/:type", "/files/:name", "/geocode", "/health", "/live", "/navigate"}

var errOriginForbidden = apperror.New(http.StatusForbidden, "forbidden", "the origin is not in ALLOWED_ORIGINS")

// logRequest records the route's pattern. The path, query, headers, body and client address can
// all hold personal data, so none of them is logged.
func (h *handlers) logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	status := c.Writer.Status()
	if status < http.StatusBadRequest && slices.Contains(unloggedRoutes, c.FullPath()) {
		return
	}
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", status),
		slog.Int64("durationMicroseconds", time.Since(start).Microseconds()),
	}
	if err := c.Errors.Last(); err != nil {
		h.Logger.LogAttrs(c, slog.LevelError, "request failed", append(attributes, slog.Any("error", err.Err))...)
		return
	}
	h.Logger.LogAttrs(c, slog.LevelInfo, "request", attributes...)
}

// isOriginAllowed accepts the server's own address, which Android sends as a WebSocket's origin.
// Behind a proxy that rewrites Host, that address is PUBLIC_URL.
func (h *handlers) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || origin == h.PublicURL || slices.Contains(h.AllowedOrigins, origin) {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Host, request.Host)
}

func (h *handlers) newCORSMiddleware() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginWithContextFunc: func(c *gin.Context, _ string) bool {
			isAllowed := h.isOriginAllowed(c.Request)
			if !isAllowed {
				writeError(c, errOriginForbidden)
			}
			return isAllowed
		},
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "If-None-Match", "Range"},
		ExposeHeaders: []string{"Content-Length", "Content-Range", "ETag", "Retry-After"},
		MaxAge:        preflightCacheTime,
	})
}

// limitRate admits requestsPerMinute from each client IP, or any number when it is 0.
func limitRate(requestsPerMinute int) gin.HandlerFunc {
	if requestsPerMinute == 0 {
		return func(*gin.Context) {}
	}
	limiter := httprate.NewRateLimiter(requestsPerMinute, rateLimitWindow, httprate.WithResponseHeaders(httprate.ResponseHeaders{}))
	errRateLimited := apperror.New(http.StatusTooManyRequests, "rate_limited",
		"the limit is %d requests a minute", requestsPerMinute).WithRetryAfter(rateLimitWindow)
	return func(c *gin.Context) {
		if limiter.OnLimit(c.Writer, c.Request, httprate.CanonicalizeIP(c.ClientIP())) {
			writeError(c, errRateLimited)
		}
	}
}

// limitDatabaseTime gives the request's context a deadline, and detaches it from the client so that
// a disconnect cannot interrupt a commit.
func limitDatabaseTime(c *gin.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), databaseTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func forbidCaching(c *gin.Context) { c.Header("Cache-Control", "no-store") }
