package content

import (
	"ascent/internal/files"
	"ascent/internal/localized"
)

const (
	maxTextLength     = 200
	maxLongTextLength = 2000
)

// fieldSet points at the fields of one record that are handled alike for every type.
type fieldSet struct {
	texts      []textField
	references []Reference
	files      []fileField
}

type textField struct {
	path      string
	text      *localized.Text
	maxLength int
}

// Reference is a field that holds the id of another record.
type Reference struct {
	Field  string
	Target Type
	// ID is blank when the reference is unset.
	ID string
	// unset is nil when the reference is required.
	unset func()
}

type fileField struct {
	path string
	kind files.Kind
	url  string
	// unset is nil when the file is required.
	unset func()
	// sizeBytes, unless nil, receives the size of the file.
	sizeBytes *int64
}

func collectFields(record Record) *fieldSet {
	fields := &fieldSet{}
	record.declareFields(fields)
	return fields
}

func (f *fieldSet) addText(path string, text *localized.Text) {
	f.texts = append(f.texts, textField{path: path, text: text, maxLength: maxTextLength})
}

func (f *fieldSet) addLongText(path string, text *localized.Text) {
	f.texts = append(f.texts, textField{path: path, text: text, maxLength: maxLongTextLength})
}

func (f *fieldSet) addRoute(path string, id **string) {
	reference := Reference{Field: path, Target: TypeRoutes, unset: func() { *id = nil }}
	if *id != nil {
		reference.ID = **id
	}
	f.references = append(f.references, reference)
}

func (f *fieldSet) addImage(path string, url **string) {
	if *url != nil {
		f.files = append(f.files, fileField{path: path, kind: files.Image, url: **url, unset: func() { *url = nil }})
	}
}

// GetLabel returns the text that identifies record to an editor.
func GetLabel(record Record) localized.Text { return *collectFields(record).texts[0].text }

// ListReferences returns the reference fields of record, unset ones included.
func ListReferences(record Record) []Reference { return collectFields(record).references }

// FindBlankChinese returns the path of the first zh of record that is blank.
func FindBlankChinese(record Record) (path string, found bool) {
	for _, field := range collectFields(record).texts {
		if field.text.Zh == "" {
			return field.path + ".zh", true
		}
	}
	return "", false
}

func listFileURLs(record Record) []string {
	urls := []string{}
	for _, field := range collectFields(record).files {
		urls = append(urls, field.url)
	}
	return urls
}
