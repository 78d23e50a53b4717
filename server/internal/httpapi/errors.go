package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/labstack/echo/v5"

	"rollcue/server/internal/auth"
)

type errorResponse struct {
	status  int
	code    ErrorCode
	message string
}

// domainErrors maps the errors of package auth. The first match applies.
var domainErrors = []struct {
	err    error
	status int
	code   ErrorCode
}{
	{auth.ErrInvalidAddress, http.StatusBadRequest, ErrorCodeInvalidEmail},
	{auth.ErrMalformedCode, http.StatusBadRequest, ErrorCodeInvalidRequest},
	{auth.ErrInvalidCode, http.StatusUnauthorized, ErrorCodeInvalidCode},
	{auth.ErrInvalidToken, http.StatusUnauthorized, ErrorCodeInvalidToken},
	{auth.ErrMailFailed, http.StatusServiceUnavailable, ErrorCodeMailFailed},
	{auth.ErrUnavailable, http.StatusServiceUnavailable, ErrorCodeUnavailable},
}

// writeError writes every error response. The message is a constant, never the text of err.
func writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	header := c.Response().Header()
	var rateLimitError *auth.RateLimitError
	if errors.As(err, &rateLimitError) {
		header.Set(echo.HeaderRetryAfter, strconv.Itoa(roundUpToSeconds(rateLimitError.RetryAfter)))
	}
	if errors.Is(err, auth.ErrInvalidToken) {
		header.Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	response := classifyError(err)
	body := Error{Code: response.code, Message: response.message, RequestID: header.Get(echo.HeaderXRequestID)}
	_ = c.JSON(response.status, body) // The write fails only if the client has disconnected.
}

func classifyError(err error) errorResponse {
	var rateLimitError *auth.RateLimitError
	if errors.As(err, &rateLimitError) {
		return errorResponse{http.StatusTooManyRequests, ErrorCodeRateLimited, "rate limit reached, see Retry-After"}
	}
	for _, mapping := range domainErrors {
		if errors.Is(err, mapping.err) {
			return errorResponse{mapping.status, mapping.code, mapping.err.Error()}
		}
	}
	switch status := echo.StatusCode(err); status {
	case http.StatusBadRequest:
		return errorResponse{status, ErrorCodeInvalidRequest, "body must be a JSON object sent as application/json"}
	case http.StatusNotFound:
		return errorResponse{status, ErrorCodeNotFound, "route does not exist"}
	case http.StatusMethodNotAllowed:
		return errorResponse{status, ErrorCodeMethodNotAllowed, "route does not support the method"}
	case http.StatusRequestEntityTooLarge:
		return errorResponse{status, ErrorCodePayloadTooLarge, "body exceeds " + strconv.Itoa(maxBodyBytes) + " bytes"}
	default:
		return errorResponse{http.StatusInternalServerError, ErrorCodeInternalError, "internal server error"}
	}
}

// roundUpToSeconds returns a Retry-After value, which is at least 1.
func roundUpToSeconds(delay time.Duration) int {
	return max(int(math.Ceil(delay.Seconds())), 1)
}
