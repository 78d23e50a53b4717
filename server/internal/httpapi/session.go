package httpapi

import (
	"context"
	"errors"

	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"rollcue/server/internal/auth"
)

type sessionContextKey struct{}

// newSessionGuard requires a bearer token and adds its session to the request's context.
// It replaces echo-jwt's parser, which accepts a token without an expiry or a session row.
func newSessionGuard(service *auth.Service) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ParseTokenFunc: func(c *echo.Context, token string) (any, error) {
			ctx := c.Request().Context()
			session, err := service.Authenticate(ctx, token)
			if err != nil {
				return nil, err
			}
			c.SetRequest(c.Request().WithContext(context.WithValue(ctx, sessionContextKey{}, session)))
			return session, nil
		},
		// The default handler would report a database failure as 401, which tells the app that
		// its session has ended.
		ErrorHandler: func(_ *echo.Context, err error) error {
			var parsingError *echojwt.TokenParsingError
			if errors.As(err, &parsingError) {
				return parsingError.Err
			}
			return auth.ErrInvalidToken
		},
	})
}

// getSession returns the session that the session guard added to ctx.
func getSession(ctx context.Context) (auth.Session, error) {
	session, ok := ctx.Value(sessionContextKey{}).(auth.Session)
	if !ok {
		return auth.Session{}, errors.New("context has no session: the route lacks the session guard")
	}
	return session, nil
}
