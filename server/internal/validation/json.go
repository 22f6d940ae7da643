package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"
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
		// typeError.Field has no array indexes.
		decoder := json.NewDecoder(bytes.NewReader(data))
		decoder.UseNumber()
		path, _ := findPath(decoder, typeError.Offset)
		return apperror.Invalid(strings.Join(path, "."), "invalid_type", "cannot be a JSON %s", typeError.Value)
	}
	if err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_request", "the body is not a valid JSON object: %v", err)
	}
	return nil
}

// findPath consumes the next value of decoder. If that value reaches offset, it returns the keys
// and indexes that lead to the token there.
func findPath(decoder *json.Decoder, offset int64) (path []string, found bool) {
	token, err := decoder.Token()
	if err != nil || decoder.InputOffset() >= offset {
		return nil, true
	}
	delimiter, isContainer := token.(json.Delim)
	if !isContainer {
		return nil, false
	}
	for index := 0; decoder.More(); index++ {
		segment := strconv.Itoa(index)
		if delimiter == '{' {
			key, _ := decoder.Token()
			segment = fmt.Sprint(key)
		}
		if path, found := findPath(decoder, offset); found {
			return append([]string{segment}, path...), true
		}
	}
	_, _ = decoder.Token() // The closing delimiter.
	return nil, false
}
