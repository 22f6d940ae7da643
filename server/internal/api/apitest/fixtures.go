package apitest

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"maps"
	"testing"

	"github.com/stretchr/testify/require"
)

// SmallPDFBytes is the size of the PDF that NewIssue uploads.
const SmallPDFBytes = 2048

// Text returns an {en, zh} value.
func Text(en, zh string) Object { return Object{"en": en, "zh": zh} }

var fixtures = map[string]Object{
	"building": {
		"name": Text("Harbour Crest", "海冠中心"), "address": Text("1 Harbour Road", "海港道1號"),
		"lat": 22.30339, "lng": 114.16017,
		"walkEntrance":  Object{"lat": 22.30350, "lng": 114.16003},
		"driveEntrance": Object{"lat": 22.30353, "lng": 114.15975},
	},
	"destinations": {"kind": "observation", "name": Text("Observation deck", "觀景台"), "level": 100},
	"lobby-zones":  Zone(10, 39),
	"routes": {
		"title": Text("To the deck", "前往觀景台"), "startLabel": Text("Main lobby", "大堂"),
		"steps": []Object{{"text": Text("Take the lift", "乘搭升降機")}},
	},
	"shuttle-lines": {
		"name": Text("Station shuttle", "車站穿梭巴士"), "fromStop": Text("Tower", "大廈"), "toStop": Text("Station", "車站"),
		"departures": []Object{{"dayType": "weekday", "time": "08:00"}},
	},
	"holidays": {"date": "2027-10-01", "name": Text("National Day", "國慶日")},
	"transport-points": {
		"mode": "rail", "name": Text("Kowloon Station", "九龍站"), "lines": []Object{Text("Tung Chung Line", "東涌綫")},
		"lat": 22.30426, "lng": 114.16144, "walkMinutes": 3,
	},
	"restaurants": {
		"name": Text("Cloud Terrace", "雲臺"), "cuisine": Text("Cantonese", "粵菜"),
		"hours": Text("Noon to 22:00", "中午至22:00"), "phone": "+852 5550 0101",
	},
	"periodicals":    {"title": Text("Crest Quarterly", "海冠季刊")},
	"issues":         {"title": Text("Autumn", "秋季"), "issueDate": "2027-10-01"},
	"building-facts": {"levelFrom": 10, "levelTo": 99, "use": Text("Offices", "寫字樓"), "colour": "#6AAAEA"},
	"notices":        {"title": Text("Typhoon", "颱風"), "body": Text("No shuttle today.", "今日暫停服務。"), "severity": "critical"},
}

// Fixture returns a body with the required fields of recordType. For an issue, use Client.NewIssue.
func Fixture(recordType string) Object { return maps.Clone(fixtures[recordType]) }

// Zone returns the body of a lobby zone.
func Zone(levelFrom, levelTo int) Object {
	levels := fmt.Sprintf("%d-%d", levelFrom, levelTo)
	return Object{"name": Text("Zone "+levels, "分區 "+levels), "levelFrom": levelFrom, "levelTo": levelTo, "liftBank": "A"}
}

// PDF returns size bytes that start with a PDF header.
func PDF(size int) []byte {
	data := make([]byte, size)
	copy(data, "%PDF-1.7\n")
	return data
}

// PNG returns a fully transparent image.
func PNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}
