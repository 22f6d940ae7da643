package content

import (
	"context"
	"database/sql"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm"

	"ascent/internal/database"
)

const (
	notificationChannel = "content_changed"
	reloadTimeout       = 10 * time.Second
)

// Publisher keeps this replica's Snapshot current.
type Publisher struct {
	db          *database.Database
	listener    *database.Listener
	logger      *slog.Logger
	onChange    func(snapshot *Snapshot, changedTypes []Type)
	snapshot    atomic.Pointer[Snapshot]
	reloadMutex sync.Mutex
}

// NewPublisher loads the first snapshot. onChange receives that one and each later one, in order.
func NewPublisher(ctx context.Context, db *database.Database, logger *slog.Logger, onChange func(*Snapshot, []Type)) (*Publisher, error) {
	publisher := &Publisher{db: db, listener: db.NewListener(notificationChannel, logger), logger: logger, onChange: onChange}
	publisher.snapshot.Store(&Snapshot{Records: Collection{}, Lists: map[Type]*EncodedList{}})
	return publisher, publisher.reload(ctx)
}

// Snapshot returns the latest snapshot without touching the database.
func (p *Publisher) Snapshot() *Snapshot { return p.snapshot.Load() }

// IsDatabaseDown reports whether the snapshot may be stale because PostgreSQL cannot be reached.
func (p *Publisher) IsDatabaseDown() bool { return p.listener.IsDown() }

// Run follows the changes made on every replica until ctx is cancelled.
func (p *Publisher) Run(ctx context.Context) { p.listener.Run(ctx, p.reload) }

// reloadAfterWrite does not fail the write, which is committed. Run receives the write's
// notification too, and retries until it has reloaded.
func (p *Publisher) reloadAfterWrite(ctx context.Context) {
	if err := p.reload(ctx); err != nil {
		p.logger.Warn("reload after a write failed", "error", err)
	}
}

func (p *Publisher) reload(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, reloadTimeout)
	defer cancel()
	p.reloadMutex.Lock()
	defer p.reloadMutex.Unlock()

	var next *Snapshot
	var changedTypes []Type
	err := p.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		next, changedTypes, err = loadSnapshot(tx, p.Snapshot())
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil || len(changedTypes) == 0 {
		return err
	}
	p.snapshot.Store(next)
	p.onChange(next, changedTypes)
	return nil
}
