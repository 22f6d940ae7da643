package content

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/database"
	"ascent/internal/files"
)

// Store reads and writes records for editors. Each write takes the editor's e-mail address for
// the history.
type Store struct {
	db        *database.Database
	files     *files.Store
	publisher *Publisher
	now       func() time.Time
}

// NewStore returns a Store that reloads publisher after each public change.
func NewStore(db *database.Database, fileStore *files.Store, publisher *Publisher, now func() time.Time) *Store {
	return &Store{db: db, files: fileStore, publisher: publisher, now: now}
}

// List returns every record of recordType, drafts included.
func (s *Store) List(ctx context.Context, recordType Type) ([]Record, error) {
	return recordType.findRecords(s.db.WithContext(ctx))
}

// Get returns one record, published or not.
func (s *Store) Get(ctx context.Context, recordType Type, id string) (Record, error) {
	return recordType.findRecord(s.db.WithContext(ctx), id)
}

// TypeSummary counts the records of one type.
type TypeSummary struct {
	Type           Type `json:"type"`
	PublishedCount int  `json:"publishedCount"`
	DraftCount     int  `json:"draftCount"`
}

const summaryQuery = `
	SELECT type,
		count(*) FILTER (WHERE published) AS published_count,
		count(*) FILTER (WHERE NOT published) AS draft_count
	FROM publications LEFT JOIN records USING (type)
	GROUP BY type ORDER BY type`

// Summarize returns the counts of every type.
func (s *Store) Summarize(ctx context.Context) ([]TypeSummary, error) {
	return gorm.G[TypeSummary](s.db.DB).Raw(summaryQuery).Find(ctx)
}

// Create saves input as a new draft.
func (s *Store) Create(ctx context.Context, editorEmail string, recordType Type, input Record) (Record, error) {
	return write(ctx, s, editorEmail, func(w *writer) (Record, error) {
		*input.Meta() = Metadata{}
		if err := w.validate(input); err != nil {
			return nil, err
		}
		return w.insert(actionCreate, recordType, input)
	})
}

// Update replaces the fields of a record with those of input, which must carry its current version.
func (s *Store) Update(ctx context.Context, editorEmail string, recordType Type, id string, input Record) (Record, error) {
	return write(ctx, s, editorEmail, func(w *writer) (Record, error) {
		current, err := recordType.findRecord(w.tx, id)
		if err != nil {
			return nil, err
		}
		if err := checkVersion(input.Meta().Version, current.Meta().Version); err != nil {
			return nil, err
		}
		*input.Meta() = *current.Meta()
		if err := w.validate(input); err != nil {
			return nil, err
		}
		return w.update(actionUpdate, recordType, input)
	})
}

func checkVersion(inputVersion, currentVersion int) error {
	switch inputVersion {
	case currentVersion:
		return nil
	case 0:
		return apperror.Invalid("version", "required", "is required")
	default:
		return apperror.Conflict("version", "version_conflict",
			"version %d is stale; the record is at version %d", inputVersion, currentVersion)
	}
}

// SetPublished publishes or unpublishes a record. It changes nothing if the record is in that state.
func (s *Store) SetPublished(ctx context.Context, editorEmail string, recordType Type, id string, published bool) (Record, error) {
	return write(ctx, s, editorEmail, func(w *writer) (Record, error) {
		record, err := recordType.findRecord(w.tx, id)
		if err != nil || record.Meta().Published == published {
			return record, err
		}
		record.Meta().Published = published
		if published {
			return w.update(actionPublish, recordType, record)
		}
		return w.update(actionUnpublish, recordType, record)
	})
}

// Delete removes a record and unsets the optional references to it.
func (s *Store) Delete(ctx context.Context, editorEmail string, recordType Type, id string) error {
	_, err := write(ctx, s, editorEmail, func(w *writer) (Record, error) {
		record, err := recordType.findRecord(w.tx, id)
		if err != nil {
			return nil, err
		}
		if err := w.unlinkReferrers(id); err != nil {
			return nil, err
		}
		if err := w.tx.Delete(record).Error; err != nil {
			return nil, err
		}
		return record, w.appendHistory(actionDelete, recordType, record)
	})
	return err
}
