package database

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

// LockID identifies a PostgreSQL advisory lock.
type LockID int64

// The locks that serialise writes across replicas.
const (
	ContentLock LockID = iota + 1
	AccountsLock
)

// lockStatement also bounds how long a replica that stalls mid-transaction can hold the lock.
const lockStatement = `
	SELECT set_config('idle_in_transaction_session_timeout', '30s', true), pg_advisory_xact_lock(?)`

// WithLock runs apply in a transaction that holds the advisory lock. The lock is a statement of
// its own at READ COMMITTED, so every query of apply sees the previous holder's commit.
func (d *Database) WithLock(ctx context.Context, id LockID, apply func(tx *gorm.DB) error) error {
	return d.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec(lockStatement, int64(id)).Error; err != nil {
			return err
		}
		return apply(tx)
	}, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
}
