package extract

import (
	"context"
	"encoding/binary"
	"errors"
	"io"
	"slices"

	"github.com/paulmach/osm/osmpbf"
	"github.com/paulmach/protoscan"
)

const (
	// A PBF block is the size of its BlobHeader, the BlobHeader, and a blob of BlobHeader.datasize bytes.
	sizePrefixBytes    = 4
	maxBlobHeaderBytes = 64 << 10
	dataSizeField      = 3
)

var errPlainNodes = errors.New("the header does not list the feature DenseNodes: convert the file with `osmium cat`")

// lacksDenseNodes reports whether the header of a PBF file is readable and does not declare dense nodes.
// osmpbf panics on a plain node, in a goroutine of its own, so it is given the first block alone.
func lacksDenseNodes(ctx context.Context, file io.ReaderAt) bool {
	scanner := osmpbf.New(ctx, io.NewSectionReader(file, 0, measureFirstBlock(file)), 1)
	defer scanner.Close()

	header, err := scanner.Header()
	return err == nil && header != nil && !slices.Contains(header.RequiredFeatures, "DenseNodes")
}

// measureFirstBlock returns the size in bytes of the first block of a PBF file, or 0 if it is malformed.
func measureFirstBlock(file io.ReaderAt) int64 {
	var headerSize uint32
	err := binary.Read(io.NewSectionReader(file, 0, sizePrefixBytes), binary.BigEndian, &headerSize)
	if err != nil || headerSize > maxBlobHeaderBytes {
		return 0
	}
	blobHeader := make([]byte, headerSize)
	if _, err := file.ReadAt(blobHeader, sizePrefixBytes); err != nil {
		return 0
	}
	for message := protoscan.New(blobHeader); message.Next(); message.Skip() {
		if message.FieldNumber() == dataSizeField {
			dataSize, _ := message.Int32() // 0 on an error, which osmpbf then reports.
			return sizePrefixBytes + int64(headerSize) + int64(dataSize)
		}
	}
	return 0
}
