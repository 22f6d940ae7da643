package content

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"ascent/internal/apperror"
	"ascent/internal/localized"
)

// HolidayImportResult counts the holidays of an import by what happened to them.
type HolidayImportResult struct {
	CreatedCount   int `json:"createdCount"`
	UpdatedCount   int `json:"updatedCount"`
	UnchangedCount int `json:"unchangedCount"`
}

// ImportHolidays publishes the holidays on new dates and fills the missing names of existing ones,
// in one transaction. A holiday may have a name in either language alone.
func (s *Store) ImportHolidays(ctx context.Context, editorEmail string, holidays []Holiday) (HolidayImportResult, error) {
	return write(ctx, s, editorEmail, func(w *writer) (result HolidayImportResult, err error) {
		holidaysByDate, err := w.indexHolidays()
		if err != nil {
			return result, err
		}
		for index, holiday := range holidays {
			holiday.Name.En = cmp.Or(strings.TrimSpace(holiday.Name.En), holiday.Name.Zh)
			if err := validateFields(&holiday); err != nil {
				return result, prefixField(fmt.Sprintf("holidays.%d.", index), err)
			}
			if err := w.importHoliday(holiday, holidaysByDate, &result); err != nil {
				return result, err
			}
		}
		return result, nil
	})
}

func (w *writer) indexHolidays() (map[Date]*Holiday, error) {
	var holidays []*Holiday
	err := w.tx.Find(&holidays).Error
	holidaysByDate := make(map[Date]*Holiday, len(holidays))
	for _, holiday := range holidays {
		holidaysByDate[holiday.Date] = holiday
	}
	return holidaysByDate, err
}

// importHoliday keeps holidaysByDate current, because an import may repeat a date.
func (w *writer) importHoliday(imported Holiday, holidaysByDate map[Date]*Holiday, result *HolidayImportResult) error {
	existing, exists := holidaysByDate[imported.Date]
	if !exists {
		result.CreatedCount++
		holidaysByDate[imported.Date] = &imported
		imported.Metadata = Metadata{Published: true}
		_, err := w.insert(actionCreate, TypeHolidays, &imported)
		return err
	}
	name := mergeHolidayNames(existing.Name, imported.Name)
	if name == existing.Name {
		result.UnchangedCount++
		return nil
	}
	result.UpdatedCount++
	existing.Name = name
	_, err := w.update(actionUpdate, TypeHolidays, existing)
	return err
}

// mergeHolidayNames never replaces a real name. An En that equals Zh is a placeholder for a missing one.
func mergeHolidayNames(existing, imported localized.Text) localized.Text {
	if existing.En == existing.Zh && imported.En != imported.Zh {
		existing.En = imported.En
	}
	existing.Zh = cmp.Or(existing.Zh, imported.Zh)
	return existing
}

func prefixField(prefix string, err error) error {
	if invalid, ok := errors.AsType[*apperror.Error](err); ok {
		invalid.Field = prefix + invalid.Field
		invalid.Message = prefix + invalid.Message
	}
	return err
}
