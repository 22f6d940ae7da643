package gtfs

import (
	"cmp"
	"context"
	"strings"

	"ascent/internal/localized"
)

var translationsTable = table{name: "translations.txt", optional: true}

type translationRecord struct {
	TableName   string `csv:"table_name"`
	FieldName   string `csv:"field_name"`
	Language    string `csv:"language"`
	Translation string `csv:"translation"`
	RecordID    string `csv:"record_id"`
	FieldValue  string `csv:"field_value"`
}

// translationKey selects a field by its record, or by its value if recordID is empty.
type translationKey struct {
	table, field, recordID, fieldValue string
}

type translations map[translationKey]localized.Text

func (r *feedReader) readTranslations(ctx context.Context) error {
	return readTable(ctx, r.archive, translationsTable, func(record *translationRecord, _ int) error {
		// Some feeds write "stops.txt" for the table_name "stops".
		key := translationKey{table: strings.TrimSuffix(record.TableName, ".txt"), field: record.FieldName, recordID: record.RecordID}
		if record.RecordID == "" {
			key.fieldValue = record.FieldValue
		}
		text := r.translations[key]
		switch language, variant, _ := strings.Cut(strings.ToLower(record.Language), "-"); {
		case language == "en":
			text.En = record.Translation
		case (language == "zh" || language == "yue") && (text.Zh == "" || isTraditional(variant)):
			text.Zh = record.Translation
		}
		r.translations[key] = text
		return nil
	})
}

// isTraditional reports whether the lowercase subtags of a Chinese language tag denote Traditional script.
func isTraditional(variant string) bool {
	return strings.HasPrefix(variant, "hant") || variant == "hk" || variant == "mo" || variant == "tw"
}

// translate returns value, the field of the record recordID, in both languages.
// A value that has only an English translation is taken to be Chinese.
func (t translations) translate(table, field, recordID, value string) localized.Text {
	byRecord := t[translationKey{table: table, field: field, recordID: recordID}]
	byValue := t[translationKey{table: table, field: field, fieldValue: value}]
	english, chinese := cmp.Or(byRecord.En, byValue.En), cmp.Or(byRecord.Zh, byValue.Zh)
	if english == "" {
		return localized.Text{En: value, Zh: chinese}
	}
	return localized.Text{En: english, Zh: cmp.Or(chinese, value)}
}
