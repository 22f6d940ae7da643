package content

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/apperror"
	"ascent/internal/validation"
)

// FuzzRecordBody checks, for every type, that a body is either refused with a client error or
// becomes a record that PostgreSQL can store and that is valid when it is sent back.
func FuzzRecordBody(f *testing.F) {
	f.Add(`{"title":{"en":"A"},"startLabel":{"en":"B"},"steps":[{"text":{"en":"C"},"floorLabel":"","imageUrl":""}],"stepFreeRouteId":""}`)
	f.Add(`{"title":{"en":"A"},"body":{"en":"B"},"severity":"info","startsAt":"2027-01-01T00:00:00Z","suspendedLineIds":["",""]}`)
	f.Add(`{"name":{"en":"A"},"fromStop":{"en":"B"},"toStop":{"en":"C"},"departures":[{"dayType":"weekday","time":"27:59"}]}`)
	f.Add(`{"name":{"en":"\u0000"},"date":"2027-01-01","level":1e99,"lines":[null]}`)
	f.Add(`null`)
	f.Fuzz(func(t *testing.T, body string) {
		for _, recordType := range Types {
			record, err := decodeAndValidate(recordType, []byte(body))
			if err != nil {
				require.ErrorAs(t, err, new(*apperror.Error))
				continue
			}
			record.normalize()
			for _, field := range collectFields(record).texts {
				assert.NotContains(t, field.text.En+field.text.Zh, "\x00")
			}
			encoded, err := json.Marshal(record)
			require.NoError(t, err)
			_, err = decodeAndValidate(recordType, encoded)
			assert.NoError(t, err)
		}
	})
}

func decodeAndValidate(recordType Type, body []byte) (Record, error) {
	record := recordType.NewRecord()
	if err := validation.DecodeJSON(body, record); err != nil {
		return nil, err
	}
	*record.Meta() = Metadata{}
	return record, validateFields(record)
}
