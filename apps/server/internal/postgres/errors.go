package postgres

import (
	"errors"
	"io"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsTransientError reports whether PostgreSQL is restarting or overloaded, or has dropped
// the connection.
func (*Store) IsTransientError(err error) bool {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		code := pgError.Code
		return pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) ||
			pgerrcode.IsInsufficientResources(code) || pgerrcode.IsTransactionRollback(code)
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isConnectError || pgconn.SafeToRetry(err) || errors.Is(err, io.ErrUnexpectedEOF)
}
