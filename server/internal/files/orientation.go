package files

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

// The layout of EXIF data, which is a TIFF file.
const (
	tiffHeaderBytes  = 8
	entryCountBytes  = 2
	entryBytes       = 12
	entryValueOffset = 8
	orientationTag   = 0x0112
)

var byteOrders = map[string]binary.ByteOrder{"II*\x00": binary.LittleEndian, "MM\x00*": binary.BigEndian}

// corrections turns an image with each EXIF orientation upright.
var corrections = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// correctOrientation returns source unchanged when exif is missing or damaged.
func correctOrientation(source image.Image, exif []byte) image.Image {
	if correct, ok := corrections[readOrientation(exif)]; ok {
		return correct(source)
	}
	return source
}

// findExif returns file from the start of its EXIF data, or nil.
func (f imageFormat) findExif(file []byte) []byte {
	_, rest, _ := bytes.Cut(file, []byte(f.exifMarker))
	return rest[min(f.exifOffset, len(rest)):]
}

// readOrientation reads one tag of the first directory, and returns 0 without it. imaging's own
// EXIF reader is not used because it exhausts memory on directories that link in a cycle.
func readOrientation(exif []byte) uint16 {
	if len(exif) < tiffHeaderBytes {
		return 0
	}
	order, ok := byteOrders[string(exif[:4])]
	if !ok {
		return 0
	}
	directory := exif[min(int64(order.Uint32(exif[4:])), int64(len(exif))):]
	if len(directory) < entryCountBytes {
		return 0
	}
	entries := directory[entryCountBytes:]
	for index := range min(int(order.Uint16(directory)), len(entries)/entryBytes) {
		if entry := entries[index*entryBytes:]; order.Uint16(entry) == orientationTag {
			return order.Uint16(entry[entryValueOffset:])
		}
	}
	return 0
}
