package extract_test

import (
	"encoding/binary"
	"slices"

	"google.golang.org/protobuf/encoding/protowire"
)

// The functions here write the parts of the PBF format that the tests need, since the library only
// reads it. The numbers are the field numbers of fileformat.proto and osmformat.proto.

func encodeMessageField(number protowire.Number, parts ...[]byte) []byte {
	return protowire.AppendBytes(protowire.AppendTag(nil, number, protowire.BytesType), slices.Concat(parts...))
}

func encodeIntegerField(number protowire.Number, value int) []byte {
	return protowire.AppendVarint(protowire.AppendTag(nil, number, protowire.VarintType), uint64(value))
}

func encodeDeltaField(number protowire.Number, deltas ...int64) []byte {
	var packed []byte
	for _, delta := range deltas {
		packed = protowire.AppendVarint(packed, protowire.EncodeZigZag(delta))
	}
	return encodeMessageField(number, packed)
}

func encodeBlock(blockType string, payload []byte) []byte {
	blob := encodeMessageField(1, payload)
	header := slices.Concat(encodeMessageField(1, []byte(blockType)), encodeIntegerField(3, len(blob)))
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(header))), header, blob)
}

// encodeDataBlock writes a block whose string table holds "highway" at 1 and "primary" at 2.
func encodeDataBlock(elements ...[]byte) []byte {
	strings := encodeMessageField(1, encodeMessageField(1), encodeMessageField(1, []byte("highway")), encodeMessageField(1, []byte("primary")))
	return encodeBlock("OSMData", slices.Concat(strings, encodeMessageField(2, elements...)))
}

// encodeStreetBlock writes count ways with highway=primary, from node 1 to node 2.
func encodeStreetBlock(count int) []byte {
	ways := make([][]byte, count)
	for index := range ways {
		ways[index] = encodeMessageField(3,
			encodeIntegerField(1, index+1), encodeMessageField(2, []byte{1}), encodeMessageField(3, []byte{2}), encodeDeltaField(8, 1, 1))
	}
	return encodeDataBlock(ways...)
}

// listPBFBlocks returns the blocks of a file: a header, two nodes, a full block of 8,000 streets,
// one untagged way, and a relation with that way as its member.
func listPBFBlocks() [][]byte {
	const streetCount = 8000
	nodes := encodeMessageField(2, encodeDeltaField(1, 1, 1), encodeDeltaField(8, 223000000, 1000), encodeDeltaField(9, 1141600000, 0))
	untaggedWay := encodeMessageField(3, encodeIntegerField(1, streetCount+1), encodeDeltaField(8, 1, 1))
	relation := encodeMessageField(4,
		encodeIntegerField(1, 1), encodeMessageField(8, []byte{0}), encodeDeltaField(9, streetCount+1), encodeMessageField(10, []byte{1}))
	return [][]byte{
		encodeBlock("OSMHeader", encodeMessageField(4, []byte("DenseNodes"))),
		encodeDataBlock(nodes), encodeStreetBlock(streetCount), encodeDataBlock(untaggedWay), encodeDataBlock(relation),
	}
}
