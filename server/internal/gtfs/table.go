package gtfs

import (
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/jszwec/csvutil"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// TableError locates a fault in a feed. The header is row 1; Row is 0 for a fault of the whole file.
type TableError struct {
	File string
	Row  int
	Err  error
}

func (e *TableError) Error() string {
	if e.Row == 0 {
		return fmt.Sprintf("%s: %v", e.File, e.Err)
	}
	return fmt.Sprintf("%s row %d: %v", e.File, e.Row, e.Err)
}

func (e *TableError) Unwrap() error { return e.Err }

// table describes one file of a feed.
type table struct {
	name            string
	optional        bool
	requiredColumns []string
}

// readTable streams the records of spec to handle, with their row numbers.
func readTable[Record any](ctx context.Context, tables archive, spec table, handle func(*Record, int) error) error {
	file, exists := tables[spec.name]
	if !exists {
		if spec.optional {
			return nil
		}
		return &TableError{File: spec.name, Err: errMissingFile}
	}
	content, err := file.Open()
	if err != nil {
		return &TableError{File: spec.name, Err: err}
	}
	defer func() { _ = content.Close() }()

	rows := newRowReader(content)
	if err := decodeRecords(ctx, rows, spec, handle); err != nil {
		return &TableError{File: spec.name, Row: rows.row, Err: err}
	}
	return nil
}

func decodeRecords[Record any](ctx context.Context, rows *rowReader, spec table, handle func(*Record, int) error) error {
	decoder, err := newDecoder(rows, spec)
	if errors.Is(err, io.EOF) {
		if spec.optional {
			return nil
		}
		return errors.New("file is empty")
	}
	if err != nil {
		return err
	}
	var record, zeroRecord Record
	for ctx.Err() == nil {
		record = zeroRecord // csvutil leaves a blank omitempty field unchanged.
		if err := decoder.Decode(&record); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return describeDecodeError(err)
		}
		if err := handle(&record, rows.row); err != nil {
			return err
		}
	}
	return ctx.Err()
}

func newDecoder(rows *rowReader, spec table) (*csvutil.Decoder, error) {
	decoder, err := csvutil.NewDecoder(rows)
	if err != nil {
		return nil, err
	}
	decoder.AlignRecord = true
	for _, column := range spec.requiredColumns {
		if !slices.Contains(decoder.Header(), column) {
			return nil, fmt.Errorf("required column %s is missing", column)
		}
	}
	return decoder, nil
}

// describeDecodeError restates a type error in the feed's terms, without csvutil's prefix.
func describeDecodeError(err error) error {
	var decodeError *csvutil.DecodeError
	var typeError *csvutil.UnmarshalTypeError
	if errors.As(err, &decodeError) && errors.As(err, &typeError) {
		return fmt.Errorf("%s %q is not a valid %s", decodeError.Field, typeError.Value, typeError.Type.Kind())
	}
	return err
}

// rowReader is a csvutil.Reader that trims fields, skips blank rows and tracks the row number.
type rowReader struct {
	csv *csv.Reader
	row int
}

func newRowReader(content io.Reader) *rowReader {
	reader := csv.NewReader(transform.NewReader(content, unicode.BOMOverride(encoding.UTF8Validator)))
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = true
	reader.ReuseRecord = true
	return &rowReader{csv: reader}
}

func (r *rowReader) Read() ([]string, error) {
	for {
		fields, err := r.csv.Read()
		if errors.Is(err, io.EOF) {
			return nil, err
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			r.row = parseError.StartLine
			return nil, parseError.Err
		}
		if err != nil {
			r.row++
			return nil, err
		}
		r.row, _ = r.csv.FieldPos(0)
		isBlank := true
		for index, field := range fields {
			fields[index] = strings.TrimSpace(field)
			isBlank = isBlank && fields[index] == ""
		}
		if !isBlank {
			return fields, nil
		}
	}
}
