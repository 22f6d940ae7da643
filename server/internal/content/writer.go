package content

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ascent/internal/database"
	"ascent/internal/files"
)

// timeResolution is the precision of updatedAt, and of a JavaScript Date.
const timeResolution = time.Millisecond

// updatePublicationsStatement advances each type whose public records differ from its fingerprint.
// That covers deletions, cascades and issues that follow their periodical, and it ignores drafts.
const updatePublicationsStatement = `
	UPDATE publications
	SET fingerprint = latest.fingerprint, updated_at = greatest(?, updated_at + interval '1 millisecond')
	FROM (
		SELECT type, md5(coalesce(string_agg(id || ':' || version, ',' ORDER BY id) FILTER (WHERE is_public), '')) AS fingerprint
		FROM publications LEFT JOIN records USING (type)
		GROUP BY type
	) AS latest
	WHERE publications.type = latest.type AND publications.fingerprint <> latest.fingerprint`

// writer is one transaction that holds the content lock.
type writer struct {
	tx          *gorm.DB
	files       *files.Store
	editorEmail string
	now         time.Time
}

// write runs apply under the content lock. If the public content changed, it notifies every
// replica and reloads this one before it returns.
func write[T any](ctx context.Context, store *Store, editorEmail string, apply func(*writer) (T, error)) (T, error) {
	var result T
	var isPublicChange bool
	err := store.db.WithLock(ctx, database.ContentLock, func(tx *gorm.DB) (err error) {
		w := &writer{tx: tx, files: store.files, editorEmail: editorEmail, now: store.now().Truncate(timeResolution)}
		if result, err = apply(w); err != nil {
			return err
		}
		isPublicChange, err = w.announceChanges()
		return err
	})
	if err == nil && isPublicChange {
		store.publisher.reloadAfterWrite(ctx)
	}
	return result, err
}

func (w *writer) announceChanges() (isPublicChange bool, err error) {
	result := w.tx.Exec(updatePublicationsStatement, w.now)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, w.tx.Exec("NOTIFY " + notificationChannel).Error
}

func (w *writer) insert(action historyAction, recordType Type, record Record) (Record, error) {
	return w.save(action, recordType, record, w.tx.Create)
}

func (w *writer) update(action historyAction, recordType Type, record Record) (Record, error) {
	// Without Select("*"), GORM skips false, 0 and nil.
	return w.save(action, recordType, record, w.tx.Select("*").Omit("id").Updates)
}

// save returns the record as a later read will, with the database's precision and time zone.
func (w *writer) save(action historyAction, recordType Type, record Record, execute func(any) *gorm.DB) (Record, error) {
	if err := record.checkRules(w.tx); err != nil {
		return nil, err
	}
	w.advanceVersion(record.Meta())
	if err := execute(record).Error; err != nil {
		return nil, err
	}
	saved, err := recordType.findRecord(w.tx, record.Meta().ID)
	if err != nil {
		return nil, err
	}
	return saved, w.appendHistory(action, recordType, saved)
}

// advanceVersion also advances UpdatedAt when this replica's clock is behind the previous writer's.
func (w *writer) advanceVersion(metadata *Metadata) {
	metadata.Version++
	metadata.UpdatedAt = metadata.UpdatedAt.Add(timeResolution)
	if w.now.After(metadata.UpdatedAt) {
		metadata.UpdatedAt = w.now
	}
}
