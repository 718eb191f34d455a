package apperror

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"net/http"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// Convert returns what a client may learn about err. Unknown errors reveal nothing.
func Convert(err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return TooLarge("too_large").With("MaxMegabytes", sizeError.Limit/1_000_000)
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		return NotFound()
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return Conflict("already_exists")
	case isInterruption(err):
		return Unavailable()
	}
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return convertSQLState(databaseError.Code)
	}
	return newError(KindInternal, "internal")
}

func isInterruption(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.Canceled)
}

func convertSQLState(state string) *Error {
	switch state {
	case "22021", "22P05": // NUL or invalid UTF-8 in text or JSON
		return Invalid("invalid_character")
	case "23503": // foreign_key_violation: the parent row was deleted concurrently
		return NotFound()
	case "23505": // unique_violation
		return Conflict("already_exists")
	case "40001", "40P01", "57P01", "57P02": // serialization failure, deadlock, shutdown
		return Unavailable()
	default:
		return newError(KindInternal, "internal")
	}
}
