package content

import (
	"errors"
	"fmt"
	"io/fs"
	"strings"

	"ascent/internal/apperror"
	"ascent/internal/validation"
)

// validate checks the fields, references and files of record, and normalises it.
func (w *writer) validate(record Record) error {
	if err := validateFields(record); err != nil {
		return err
	}
	fields := collectFields(record)
	for _, reference := range fields.references {
		isDangling, err := w.isDangling(reference)
		if err != nil {
			return err
		}
		if isDangling {
			return apperror.Invalid(reference.Field, "reference_not_found", "is not the id of a record in %s", reference.Target)
		}
	}
	for _, field := range fields.files {
		if err := w.checkFile(field); err != nil {
			return err
		}
	}
	record.normalize()
	return nil
}

// validateFields is the part of validate that needs neither the database nor the disk.
func validateFields(record Record) error {
	if err := validation.CheckStruct(record); err != nil {
		return err
	}
	fields := collectFields(record)
	fields.unsetBlanks()
	for _, field := range fields.texts {
		if err := field.trimAndCheck(); err != nil {
			return err
		}
	}
	return nil
}

func (f *fieldSet) unsetBlanks() {
	for _, reference := range f.references {
		if reference.ID == "" && reference.unset != nil {
			reference.unset()
		}
	}
	for _, file := range f.files {
		if file.url == "" && file.unset != nil {
			file.unset()
		}
	}
}

func (f textField) trimAndCheck() error {
	f.text.En = strings.TrimSpace(f.text.En)
	f.text.Zh = strings.TrimSpace(f.text.Zh)
	tags := fmt.Sprintf("max=%d,text", f.maxLength)
	if err := validation.CheckValue(f.path+".en", f.text.En, "required,"+tags); err != nil {
		return err
	}
	return validation.CheckValue(f.path+".zh", f.text.Zh, tags)
}

// isDangling reports whether reference is set and names no existing record.
func (w *writer) isDangling(reference Reference) (bool, error) {
	if reference.ID == "" {
		return false, nil
	}
	_, err := reference.Target.findRecord(w.tx, reference.ID)
	if errors.Is(err, errRecordNotFound) {
		return true, nil
	}
	return false, err
}

func (w *writer) checkFile(field fileField) error {
	file, err := w.files.Find(field.url)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	if file.Kind != field.kind {
		return apperror.Invalid(field.path, "file_not_found", "is not the url of an uploaded %s file", field.kind)
	}
	if field.sizeBytes != nil {
		*field.sizeBytes = file.SizeBytes
	}
	return nil
}
