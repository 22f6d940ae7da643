package content

import (
	"cmp"
	"context"
	"encoding/json"
	"time"

	"gorm.io/gorm"

	"ascent/internal/database"
	"ascent/internal/localized"
)

const defaultHistoryPageSize = 30

type historyAction string

const (
	actionCreate    historyAction = "create"
	actionUpdate    historyAction = "update"
	actionPublish   historyAction = "publish"
	actionUnpublish historyAction = "unpublish"
	actionDelete    historyAction = "delete"
	actionRestore   historyAction = "restore"
	actionUnlink    historyAction = "unlink"
)

// HistoryEntry is one change. Snapshot is the record after it or, for a deletion, before it.
type HistoryEntry struct {
	ID          int64           `json:"id"`
	Type        Type            `json:"type"`
	RecordID    string          `json:"recordId"`
	Label       localized.Text  `json:"label" gorm:"embedded;embeddedPrefix:label_"`
	Action      historyAction   `json:"action"`
	EditorEmail string          `json:"editorEmail"`
	CreatedAt   time.Time       `json:"createdAt"`
	Snapshot    json.RawMessage `json:"snapshot"`
	FileURLs    []string        `json:"-" gorm:"column:file_urls;serializer:json"`
}

// HistoryFilter selects a page of the history. A zero field selects everything.
type HistoryFilter struct {
	Type     Type
	RecordID string
	Before   int
	Limit    int
}

// HistoryPage holds entries, newest first. NextBefore is nil on the last page.
type HistoryPage struct {
	Items      []HistoryEntry `json:"items"`
	NextBefore *int64         `json:"nextBefore"`
}

// ListHistory returns the page that filter selects.
func (s *Store) ListHistory(ctx context.Context, filter HistoryFilter) (HistoryPage, error) {
	query := s.db.WithContext(ctx).Where(&HistoryEntry{Type: filter.Type, RecordID: filter.RecordID})
	if filter.Before != 0 {
		query = query.Where("id < ?", filter.Before)
	}
	limit := cmp.Or(filter.Limit, defaultHistoryPageSize)
	var entries []HistoryEntry
	if err := query.Order("id DESC").Limit(limit + 1).Find(&entries).Error; err != nil {
		return HistoryPage{}, err
	}
	if len(entries) <= limit {
		return HistoryPage{Items: entries}, nil
	}
	return HistoryPage{Items: entries[:limit], NextBefore: &entries[limit-1].ID}, nil
}

func (w *writer) appendHistory(action historyAction, recordType Type, record Record) error {
	snapshot, err := json.Marshal(record)
	if err != nil {
		return err
	}
	return w.tx.Create(&HistoryEntry{
		Type:        recordType,
		RecordID:    record.Meta().ID,
		Label:       GetLabel(record),
		Action:      action,
		EditorEmail: w.editorEmail,
		CreatedAt:   w.now,
		Snapshot:    snapshot,
		FileURLs:    listFileURLs(record),
	}).Error
}

// DeleteUnreferencedFiles deletes the uploads older than cutoff that nothing refers to. The history
// holds every record's current state, so it is the only table to read. The content lock keeps a
// concurrent save from adopting a file that is about to be deleted.
func (s *Store) DeleteUnreferencedFiles(ctx context.Context, cutoff time.Time) error {
	return s.db.WithLock(ctx, database.ContentLock, func(tx *gorm.DB) error {
		urls, err := gorm.G[string](tx).Raw("SELECT DISTINCT jsonb_array_elements_text(file_urls) FROM history_entries").Find(ctx)
		if err != nil {
			return err
		}
		return s.files.DeleteUnreferenced(urls, cutoff)
	})
}
