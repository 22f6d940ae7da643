package content

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"
)

const etagHashBytes = 16

// Snapshot is the public content at one instant. Nothing in it may be modified.
type Snapshot struct {
	Records Collection
	Lists   map[Type]*EncodedList
}

// EncodedList is the response to GET /content/{type}.
type EncodedList struct {
	JSON []byte
	Gzip []byte
	// ETag is weak because it identifies both encodings.
	ETag   string
	source publication
}

// publication is a row of the publications table.
type publication struct {
	Type        Type
	Fingerprint string
	UpdatedAt   time.Time
}

// HasPDF reports whether a public issue refers to url.
func (s *Snapshot) HasPDF(url string) bool {
	return slices.ContainsFunc(List[*Issue](s.Records), func(issue *Issue) bool { return issue.PDFURL == url })
}

// loadSnapshot reads the types that changed since previous and shares the rest with it.
func loadSnapshot(tx *gorm.DB, previous *Snapshot) (*Snapshot, []Type, error) {
	var publications []publication
	if err := tx.Where("type IN ?", Types).Order("type").Find(&publications).Error; err != nil {
		return nil, nil, err
	}
	next := &Snapshot{Records: maps.Clone(previous.Records), Lists: maps.Clone(previous.Lists)}
	var changedTypes []Type
	for _, source := range publications {
		if list := previous.Lists[source.Type]; list != nil && list.source.equals(source) {
			continue
		}
		if err := next.loadType(tx, source); err != nil {
			return nil, nil, fmt.Errorf("load %s: %w", source.Type, err)
		}
		changedTypes = append(changedTypes, source.Type)
	}
	return next, changedTypes, nil
}

func (p publication) equals(other publication) bool {
	return p.Fingerprint == other.Fingerprint && p.UpdatedAt.Equal(other.UpdatedAt)
}

func (s *Snapshot) loadType(tx *gorm.DB, source publication) error {
	records, err := source.Type.findRecords(tx.Where("id IN (SELECT id FROM records WHERE type = ? AND is_public)", source.Type))
	if err != nil {
		return err
	}
	s.Records[source.Type] = records
	s.Lists[source.Type], err = encodeList(source, records)
	return err
}

func encodeList(source publication, records []Record) (*EncodedList, error) {
	body, err := json.Marshal(struct {
		UpdatedAt time.Time `json:"updatedAt"`
		Items     []Record  `json:"items"`
	}{source.UpdatedAt, records})
	if err != nil {
		return nil, err
	}
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
	_, err = compressor.Write(body)
	if err := errors.Join(err, compressor.Close()); err != nil {
		return nil, err
	}
	hash := sha256.Sum256(body)
	return &EncodedList{
		JSON:   body,
		Gzip:   compressed.Bytes(),
		ETag:   fmt.Sprintf(`W/"%x"`, hash[:etagHashBytes]),
		source: source,
	}, nil
}
