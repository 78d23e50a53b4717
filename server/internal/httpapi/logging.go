package httpapi

import (
	"crypto/rand"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

// setResponseHeaders assigns the request ID and forbids caching. Echo's RequestID middleware
// would adopt an ID from the client, which would put arbitrary text in the log.
func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderXRequestID, rand.Text())
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// newRequestLogger logs one record per request. It records no client-supplied text: the route
// pattern replaces the URL, and error text appears only for 5xx, since decoders quote their input.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogLatency:   true,
		LogRoutePath: true,
		LogStatus:    true,
		LogValuesFunc: func(c *echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("request_id", c.Response().Header().Get(echo.HeaderXRequestID)),
				slog.String("route", values.RoutePath),
				slog.Int("status", values.Status),
				slog.Int64("duration_ms", values.Latency.Milliseconds()),
			}
			if values.Status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}
