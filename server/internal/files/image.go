package files

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/image/webp"

	"ascent/internal/apperror"
)

const (
	maxImageMebibytes  = 20
	maxImageMegapixels = 50
	// maxImageSide is JPEG's own limit. Resizing needs memory in proportion to the longer side:
	// gigabytes for an image of 50 million by 1 pixels.
	maxImageSide  = 65_535
	maxStoredSide = 2048
	jpegQuality   = 85
)

var errDamagedImage = apperror.New(http.StatusBadRequest, "damaged_file", "the image cannot be decoded")

// imageFormat is an accepted format. Its decoder reads one frame and converts no colour profile.
type imageFormat struct {
	decode       func(io.Reader) (image.Image, error)
	decodeConfig func(io.Reader) (image.Config, error)
	// The EXIF data starts exifOffset bytes after exifMarker.
	exifMarker string
	exifOffset int
}

var imageFormats = map[string]imageFormat{
	"image/jpeg": {decode: jpeg.Decode, decodeConfig: jpeg.DecodeConfig, exifMarker: "Exif\x00\x00"},
	"image/png":  {decode: png.Decode, decodeConfig: png.DecodeConfig, exifMarker: "eXIf"},
	"image/webp": {decode: webp.Decode, decodeConfig: webp.DecodeConfig, exifMarker: "EXIF", exifOffset: 4},
}

// saveImage stores an upright JPEG on a white background, with no metadata.
func (s *Store) saveImage(format imageFormat, source io.Reader) (File, error) {
	data, err := io.ReadAll(io.LimitReader(source, maxImageMebibytes<<20+1))
	if err != nil {
		return File{}, err
	}
	if err := format.checkSize(data); err != nil {
		return File{}, err
	}

	s.decodeMutex.Lock()
	defer s.decodeMutex.Unlock()
	decoded, err := format.decode(bytes.NewReader(data))
	if err != nil {
		return File{}, errDamagedImage
	}
	resized := imaging.Fit(decoded, maxStoredSide, maxStoredSide, imaging.CatmullRom)
	background := imaging.New(resized.Bounds().Dx(), resized.Bounds().Dy(), color.White)
	upright := correctOrientation(imaging.OverlayCenter(background, resized, 1), format.findExif(data))

	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, upright, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return File{}, err
	}
	return s.write(Image, &encoded)
}

func (f imageFormat) checkSize(data []byte) error {
	if len(data) > maxImageMebibytes<<20 {
		return apperror.New(http.StatusRequestEntityTooLarge, "file_too_large", "the image exceeds %d MiB", maxImageMebibytes)
	}
	config, err := f.decodeConfig(bytes.NewReader(data))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return errDamagedImage
	}
	if config.Width*config.Height > maxImageMegapixels*1_000_000 || max(config.Width, config.Height) > maxImageSide {
		return apperror.New(http.StatusRequestEntityTooLarge, "image_too_large",
			"the image is %d by %d pixels; the limits are %d megapixels and %d pixels a side",
			config.Width, config.Height, maxImageMegapixels, maxImageSide)
	}
	return nil
}
