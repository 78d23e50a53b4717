package postgres

import (
	"errors"
	"fmt"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"rollcue/server/internal/auth"
)

// redactError converts err to an error that is safe to log, or returns nil for nil. PostgreSQL and
// its driver quote query values in their messages, so only connection errors keep their text.
// The result wraps auth.ErrUnavailable unless PostgreSQL rejected the statement itself.
func redactError(operation string, err error) error {
	var (
		connectError *pgconn.ConnectError
		networkError net.Error // includes context.DeadlineExceeded
		serverError  *pgconn.PgError
	)
	switch {
	case err == nil:
		return nil
	case errors.As(err, &connectError):
		return fmt.Errorf("%w: %s: %w", auth.ErrUnavailable, operation, connectError)
	case errors.As(err, &networkError):
		return fmt.Errorf("%w: %s: %w", auth.ErrUnavailable, operation, networkError)
	case !errors.As(err, &serverError):
		return fmt.Errorf("%w: %s: driver error of type %T", auth.ErrUnavailable, operation, err)
	case isTransient(serverError.Code):
		return fmt.Errorf("%w: %s: SQLSTATE %s", auth.ErrUnavailable, operation, serverError.Code)
	default:
		return fmt.Errorf("%s: SQLSTATE %s", operation, serverError.Code)
	}
}

func isTransient(sqlState string) bool {
	return pgerrcode.IsConnectionException(sqlState) ||
		pgerrcode.IsTransactionRollback(sqlState) ||
		pgerrcode.IsInsufficientResources(sqlState) ||
		pgerrcode.IsOperatorIntervention(sqlState)
}
