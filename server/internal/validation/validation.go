// Package validation checks request values against `binding` tags and reports the first failure
// as an apperror.Error with a dotted JSON path.
package validation

import (
	"cmp"
	"errors"
	"reflect"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"ascent/internal/apperror"
)

const (
	minYear = 1900
	maxYear = 9999
)

// stringFormats are the tags that this package adds to the validator's own.
var stringFormats = map[string]func(string) bool{
	"text":      func(value string) bool { return !strings.ContainsRune(value, 0) },
	"date":      func(value string) bool { return isTime(time.DateOnly, value) },
	"timestamp": func(value string) bool { return isTime(time.RFC3339, value) },
	"departure": regexp.MustCompile(`^([01][0-9]|2[0-7]):[0-5][0-9]$`).MatchString,
	"colour":    regexp.MustCompile(`^#[0-9A-Fa-f]{6}$`).MatchString,
}

var formatDescriptions = map[string]string{
	"date":      "date (YYYY-MM-DD, from 1900)",
	"timestamp": "RFC 3339 time",
	"departure": "time from 00:00 to 27:59",
	"colour":    "colour (#RRGGBB)",
}

var validate = newValidator()

func newValidator() *validator.Validate {
	result := validator.New()
	result.SetTagName("binding")
	result.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	err := result.RegisterValidation("notblank", validators.NotBlank)
	for tag, isValid := range stringFormats {
		err = errors.Join(err, result.RegisterValidation(tag, func(field validator.FieldLevel) bool {
			return isValid(field.Field().String())
		}))
	}
	if err != nil {
		panic(err)
	}
	return result
}

func isTime(layout, value string) bool {
	parsed, err := time.Parse(layout, value)
	year := parsed.UTC().Year()
	return err == nil && year >= minYear && year <= maxYear
}

// IsUUID reports whether value is a UUID in the lower-case form that the API returns.
func IsUUID(value string) bool {
	return value == strings.ToLower(value) && validate.Var(value, "uuid") == nil
}

// CheckStruct validates the tags of value, which is a pointer to a struct.
func CheckStruct(value any) error {
	err := validate.Struct(value)
	if failures, ok := errors.AsType[validator.ValidationErrors](err); ok {
		structName := reflect.TypeOf(value).Elem().Name()
		path := strings.TrimPrefix(failures[0].Namespace(), structName+".")
		return describeFailure(formatPath(path), failures[0])
	}
	return err
}

// CheckValue validates value against tags and names field in the error.
func CheckValue(field string, value any, tags string) error {
	err := validate.Var(value, tags)
	if failures, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return describeFailure(field, failures[0])
	}
	return err
}

// formatPath turns "steps[2].text" into "steps.2.text". It drops capitalised segments, which are
// the Go names of embedded structs.
func formatPath(path string) string {
	segments := strings.FieldsFunc(path, func(r rune) bool { return strings.ContainsRune(".[]", r) })
	return strings.Join(slices.DeleteFunc(segments, func(segment string) bool {
		return unicode.IsUpper(rune(segment[0]))
	}), ".")
}

func describeFailure(field string, failure validator.FieldError) error {
	tag, limit := failure.Tag(), failure.Param()
	switch {
	case strings.HasPrefix(tag, "required"), tag == "notblank":
		return apperror.Invalid(field, "required", "is required")
	case tag == "max" && failure.Kind() == reflect.String:
		return apperror.Invalid(field, "too_long", "must have at most %s characters", limit)
	case tag == "max" && failure.Kind() == reflect.Slice:
		return apperror.Invalid(field, "too_many", "must have at most %s items", limit)
	case tag == "max", tag == "lte":
		return apperror.Invalid(field, "out_of_range", "must be at most %s", limit)
	case tag == "min", tag == "gte":
		return apperror.Invalid(field, "out_of_range", "must be at least %s", limit)
	case tag == "oneof":
		return apperror.Invalid(field, "invalid_choice", "must be one of: %s", limit)
	case tag == "text":
		return apperror.Invalid(field, "invalid_character", "must not contain a NUL character")
	default:
		return apperror.Invalid(field, "invalid_format", "is not a valid %s", cmp.Or(formatDescriptions[tag], tag))
	}
}
