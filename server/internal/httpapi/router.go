package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"fulmara/internal/apperror"
	"fulmara/internal/auth"
)

// Handlers implements every operation of openapi.yaml.
type Handlers struct {
	HealthHandlers
	AuthHandlers
	SiteHandlers
	AccountHandlers
	FieldworkHandlers
	StudyHandlers
	AlertHandlers
	MessagingHandlers
	ReportHandlers
	MonitoringHandlers
	TransferHandlers
}

// RouterOptions is what the middleware needs.
type RouterOptions struct {
	Sessions       auth.Sessions
	IngestAPIKey   string
	TrustedProxies []string
	AllowedOrigins []string
	SocketHandler  http.Handler
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of the REST API and the socket endpoint.
func NewRouter(handlers *Handlers, options RouterOptions) (http.Handler, error) {
	engine := gin.New()
	engine.UseRawPath = true // An escaped slash belongs to its path parameter.
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	if len(options.AllowedOrigins) > 0 {
		corsConfig := cors.DefaultConfig()
		corsConfig.AllowOrigins = options.AllowedOrigins
		corsConfig.AddAllowHeaders("Authorization", "Idempotency-Key")
		engine.Use(cors.New(corsConfig))
	}
	engine.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.NotFound()) })
	engine.Match([]string{http.MethodGet, http.MethodPost}, "/socket.io/*path", gin.WrapH(options.SocketHandler))

	operations := engine.Group("",
		observeRequest(options.Logger, options.Metrics),
		gin.CustomRecoveryWithWriter(nil, respondToPanic),
		setDefaultHeaders,
		authenticateRequest(options.Sessions, options.IngestAPIKey),
		validateRequest,
	)
	strictHandler := NewStrictHandlerWithOptions(handlers, nil, StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondToUnreadableRequest,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	RegisterHandlersWithOptions(operations, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondToUnreadableRequest(c, err) },
	})
	return engine, nil
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func respondToPanic(c *gin.Context, value any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}
