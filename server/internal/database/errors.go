package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// unavailableStates are SQLSTATE prefixes: connection exception, insufficient resources, operator
// intervention, read-only transaction (a standby after failover) and idle transaction timeout.
var unavailableStates = []string{"08", "53", "57", "25006", "25P03"}

var connectionErrors = []error{
	driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone, pgconn.ErrConnClosed,
	io.EOF, io.ErrUnexpectedEOF, context.DeadlineExceeded,
}

// IsUnavailable reports whether err means that PostgreSQL cannot serve requests at present.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(unavailableStates, func(state string) bool {
			return strings.HasPrefix(pgError.Code, state)
		})
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
