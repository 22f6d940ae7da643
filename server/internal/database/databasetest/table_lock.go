package databasetest

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// TableLock stops writers of one table in the middle of their transactions.
type TableLock struct {
	tx    pgx.Tx
	table string
	t     testing.TB
}

// LockTable blocks writes to table until Release or the end of the test.
func LockTable(t testing.TB, databaseURL, table string) *TableLock {
	t.Helper()
	tx, err := Connect(t, databaseURL).Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), "LOCK TABLE "+table+" IN EXCLUSIVE MODE")
	require.NoError(t, err)
	return &TableLock{tx: tx, table: table, t: t}
}

// HasWaiter reports whether another transaction is blocked on the table.
func (l *TableLock) HasWaiter() (hasWaiter bool) {
	l.t.Helper()
	const query = `
		SELECT EXISTS (SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
		WHERE datname = current_database() AND relation = $1::text::regclass AND NOT granted)`
	require.NoError(l.t, l.tx.QueryRow(l.t.Context(), query, l.table).Scan(&hasWaiter))
	return hasWaiter
}

// Release lets the writers continue.
func (l *TableLock) Release() {
	l.t.Helper()
	require.NoError(l.t, l.tx.Rollback(l.t.Context()))
}
