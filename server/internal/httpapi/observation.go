package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequest logs and times each request under its route pattern, never its path or query,
// which can hold secrets.
func observeRequest(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "fulmara_http_request_duration_seconds",
		Help: "Time from the start of a request to the end of its response.",
	}, []string{"method", "route", "status"})

	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		duration, status := time.Since(startTime), c.Writer.Status()
		durations.WithLabelValues(c.Request.Method, c.FullPath(), strconv.Itoa(status)).Observe(duration.Seconds())

		level := slog.LevelInfo
		if status >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
			level = slog.LevelError
		}
		attributes := []any{"method", c.Request.Method, "route", c.FullPath(), "status", status, "durationMs", duration.Milliseconds()}
		if identity, ok := findIdentity(c); ok {
			attributes = append(attributes, "userId", identity.User.ID)
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, "error", lastError.Error())
		}
		logger.Log(c.Request.Context(), level, "request", attributes...)
	}
}
