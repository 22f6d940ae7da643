package validation

import (
	"encoding/json"
	"errors"
	"net/http"
	"unicode/utf8"

	"ascent/internal/apperror"
)

// DecodeJSON unmarshals data into target. It refuses invalid UTF-8, which encoding/json would
// silently replace.
func DecodeJSON(data []byte, target any) error {
	if !utf8.Valid(data) {
		return apperror.New(http.StatusBadRequest, "malformed_request", "the body is not valid UTF-8")
	}
	err := json.Unmarshal(data, target)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.Invalid(formatPath(typeError.Field), "invalid_type", "cannot be a JSON %s", typeError.Value)
	}
	if err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_request", "the body is not a valid JSON object: %v", err)
	}
	return nil
}
