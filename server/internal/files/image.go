package files

import (
	"bytes"
	"image"
	"image/color"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"

	"ascent/internal/apperror"
)

const (
	maxImageMebibytes  = 20
	maxImageMegapixels = 50
	maxStoredSide      = 2048
	jpegQuality        = 85
)

var errDamagedImage = apperror.New(http.StatusBadRequest, "damaged_file", "the image cannot be decoded")

// saveImage stores an upright JPEG on a white background, with no metadata.
func (s *Store) saveImage(source io.Reader) (File, error) {
	data, err := io.ReadAll(io.LimitReader(source, maxImageMebibytes<<20+1))
	if err != nil {
		return File{}, err
	}
	if err := checkImageSize(data); err != nil {
		return File{}, err
	}

	s.decodeMutex.Lock()
	defer s.decodeMutex.Unlock()
	decoded, err := decodeImage(data)
	if err != nil {
		return File{}, errDamagedImage
	}
	resized := imaging.Fit(decoded, maxStoredSide, maxStoredSide, imaging.CatmullRom)
	background := imaging.New(resized.Bounds().Dx(), resized.Bounds().Dy(), color.White)
	flattened := imaging.OverlayCenter(background, resized, 1)

	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, flattened, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return File{}, err
	}
	return s.write(Image, &encoded)
}

func checkImageSize(data []byte) error {
	if len(data) > maxImageMebibytes<<20 {
		return apperror.New(http.StatusRequestEntityTooLarge, "file_too_large", "the image exceeds %d MiB", maxImageMebibytes)
	}
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return errDamagedImage
	}
	if config.Width*config.Height > maxImageMegapixels*1_000_000 {
		return apperror.New(http.StatusRequestEntityTooLarge, "image_too_large",
			"the image is %d by %d pixels, which exceeds %d megapixels", config.Width, config.Height, maxImageMegapixels)
	}
	return nil
}

func decodeImage(data []byte) (image.Image, error) {
	if !isStillImageWithExif(data) {
		decoded, _, err := image.Decode(bytes.NewReader(data))
		return decoded, err
	}
	return imaging.Decode(bytes.NewReader(data),
		imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE), imaging.Backends(imaging.GO_IMAGE))
}

// isStillImageWithExif reports whether imaging.Decode is needed, to apply the orientation, and is
// safe: it fails on damaged EXIF, and it holds every frame of an animation in memory.
func isStillImageWithExif(data []byte) bool {
	metadata, _, err := autometa.Load(bytes.NewReader(data))
	if err != nil || metadata == nil || metadata.HasFrames {
		return false
	}
	exif, err := metadata.Exif()
	return err == nil && exif != nil
}
