package files

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/apperror"
)

const (
	// rotatedExif is a TIFF block whose only tag is Orientation = 6, a quarter turn clockwise.
	rotatedExif = "MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	// cyclicExif has two empty directories that link to each other.
	cyclicExif = "MM\x00\x2a\x00\x00\x00\x08\x00\x00\x00\x00\x00\x0e\x00\x00\x00\x00\x00\x08"
	// onePixelWebP is a lossless image of 1 by 1.
	onePixelWebP = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="
)

func encodePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// encodeJPEG returns an image of 40 by 20 with exif in an APP1 segment.
func encodeJPEG(t testing.TB, exif string) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewRGBA(image.Rect(0, 0, 40, 20)), nil))
	payload := []byte("Exif\x00\x00" + exif)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(encoded.Next(2), segmentHeader, payload, encoded.Bytes())
}

// forgePNGSize returns a PNG whose header claims a size that its data does not have.
func forgePNGSize(t *testing.T, width, height uint32) []byte {
	t.Helper()
	data := encodePNG(t, 1, 1)
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

func saveAndDecode(t *testing.T, upload []byte) (stored []byte, decoded image.Image) {
	t.Helper()
	file, err := (&Store{directory: t.TempDir()}).Save(bytes.NewReader(upload))
	require.NoError(t, err)
	stored, err = os.ReadFile(file.Path)
	require.NoError(t, err)
	decoded, err = jpeg.Decode(bytes.NewReader(stored))
	require.NoError(t, err)
	return stored, decoded
}

func TestALargeImageIsResized(t *testing.T) {
	_, actual := saveAndDecode(t, encodePNG(t, 4096, 64))
	assert.Equal(t, image.Pt(2048, 32), actual.Bounds().Size())
}

func TestTransparencyBecomesWhite(t *testing.T) {
	_, actual := saveAndDecode(t, encodePNG(t, 8, 8))
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual.At(4, 4)))
}

func TestAPhotoIsStoredUprightWithoutExif(t *testing.T) {
	stored, actual := saveAndDecode(t, encodeJPEG(t, rotatedExif))
	assert.Equal(t, image.Pt(20, 40), actual.Bounds().Size())
	assert.NotContains(t, string(stored), "Exif")
}

func TestEveryOrientationMovesTheFirstPixelToItsCorner(t *testing.T) {
	source := image.NewGray(image.Rect(0, 0, 3, 2))
	source.SetGray(0, 0, color.Gray{Y: 255})
	corners := map[byte]image.Point{1: {0, 0}, 2: {2, 0}, 3: {2, 1}, 4: {0, 1}, 5: {0, 0}, 6: {1, 0}, 7: {1, 2}, 8: {0, 2}}
	for orientation, corner := range corners {
		exif := bytes.Replace([]byte(rotatedExif), []byte{6}, []byte{orientation}, 1)
		actual := correctOrientation(source, exif).At(corner.X, corner.Y)
		assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual), "orientation %d", orientation)
	}
}

func TestAPhotoWithDamagedExifIsStoredUnrotated(t *testing.T) {
	for _, exif := range []string{"", rotatedExif[:13], cyclicExif} {
		_, actual := saveAndDecode(t, encodeJPEG(t, exif))
		assert.Equal(t, image.Pt(40, 20), actual.Bounds().Size())
	}
}

func TestWebPIsAccepted(t *testing.T) {
	upload, err := base64.StdEncoding.DecodeString(onePixelWebP)
	require.NoError(t, err)
	_, actual := saveAndDecode(t, upload)
	assert.Equal(t, image.Pt(1, 1), actual.Bounds().Size())
}

func TestARefusedUploadNamesTheCauseAndLeavesNoFile(t *testing.T) {
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	for name, row := range map[string]struct {
		upload                        []byte
		expectedCode, expectedMessage string
	}{
		"empty":         {nil, "unsupported_file_type", "JPEG, PNG, WebP or PDF"},
		"GIF":           {animation.Bytes(), "unsupported_file_type", "image/gif"},
		"truncated":     {encodePNG(t, 64, 64)[:60], "damaged_file", "decoded"},
		"51 megapixels": {forgePNGSize(t, 10_000, 5_100), "image_too_large", "50 megapixels"},
		"one long row":  {forgePNGSize(t, 65_536, 1), "image_too_large", "65535 pixels a side"},
		"over 20 MiB":   {append(encodePNG(t, 1, 1), make([]byte, 20<<20)...), "file_too_large", "20 MiB"},
	} {
		store := &Store{directory: t.TempDir()}

		_, err := store.Save(bytes.NewReader(row.upload))

		var actual *apperror.Error
		require.ErrorAs(t, err, &actual, name)
		assert.Equal(t, row.expectedCode, actual.Code, name)
		assert.Contains(t, actual.Message, row.expectedMessage, name)
		entries, err := os.ReadDir(store.directory)
		require.NoError(t, err)
		assert.Empty(t, entries, name)
	}
}

func FuzzReadOrientation(f *testing.F) {
	f.Add(rotatedExif)
	f.Add(cyclicExif)
	f.Add("II*\x00\xff\xff\xff\xff")
	f.Fuzz(func(t *testing.T, exif string) {
		if readOrientation([]byte(exif)) != 0 {
			assert.Regexp(t, "\x01\x12|\x12\x01", exif, "an orientation needs its tag")
		}
	})
}
