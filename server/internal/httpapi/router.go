// Package httpapi serves the API that openapi.yaml defines.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"rollcue/server/internal/auth"
)

const (
	maxBodyBytes   = 4 << 10
	requestTimeout = 10 * time.Second
	corsMaxAge     = time.Hour
)

// Pinger checks that the database answers.
type Pinger interface {
	Ping(ctx context.Context) error
}

// Options are the dependencies and settings of the API.
type Options struct {
	Service               *auth.Service
	Database              Pinger
	Logger                *slog.Logger
	TrustedProxies        []netip.Prefix
	CORSOrigins           []string
	IPRequestsPerMinute   int
	MaxConcurrentRequests int
}

// NewRouter returns the handler for all routes.
func NewRouter(options Options) http.Handler {
	router := echo.NewWithConfig(echo.Config{
		Logger:           options.Logger,
		HTTPErrorHandler: writeError,
		Binder:           jsonBinder{},
		IPExtractor:      newIPExtractor(options.TrustedProxies),
	})
	router.Use(setResponseHeaders, newRequestLogger(options.Logger), middleware.Recover())
	if len(options.CORSOrigins) > 0 {
		router.Use(newCORS(options.CORSOrigins))
	}
	router.Use(middleware.BodyLimit(maxBodyBytes), middleware.ContextTimeout(requestTimeout))

	limitIP := newIPLimiter(options.IPRequestsPerMinute)
	requireSession := newSessionGuard(options.Service)
	operations := &handlers{service: options.Service, database: options.Database}
	server := NewStrictHandler(operations, []StrictMiddlewareFunc{newConcurrencyLimiter(options.MaxConcurrentRequests)})
	// The generated code does not enforce the security requirements of openapi.yaml.
	RegisterHandlersWithOptions(router, server, RegisterHandlersOptions{
		OperationMiddlewares: map[string][]echo.MiddlewareFunc{
			"requestCode":   {limitIP},
			"verifyCode":    {limitIP},
			"signOut":       {limitIP, requireSession},
			"deleteAccount": {limitIP, requireSession},
		},
	})
	return router
}

func newCORS(origins []string) echo.MiddlewareFunc {
	return middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowHeaders:  []string{echo.HeaderAuthorization, echo.HeaderContentType},
		ExposeHeaders: []string{echo.HeaderRetryAfter, echo.HeaderXRequestID},
		MaxAge:        int(corsMaxAge.Seconds()),
	})
}

// jsonBinder accepts only JSON. Echo's default binder also decodes XML and forms.
type jsonBinder struct{}

func (jsonBinder) Bind(c *echo.Context, target any) error {
	mediaType, _, _ := strings.Cut(c.Request().Header.Get(echo.HeaderContentType), ";")
	if !strings.EqualFold(strings.TrimSpace(mediaType), echo.MIMEApplicationJSON) {
		return echo.ErrBadRequest
	}
	return c.Echo().JSONSerializer.Deserialize(c, target)
}
