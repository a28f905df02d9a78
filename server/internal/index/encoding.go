package index

import (
	"encoding/binary"
	"maps"
	"slices"
	"strconv"
	"strings"

	"querent/internal/analysis"
)

// pageRecord is what scoring needs to know about a page. Its position in a segment is the page's ordinal.
type pageRecord struct {
	pageID      int64
	fingerprint Fingerprint
	hostHash    uint32
	// languageHash is hashLanguage of the page's language.
	languageHash uint16
	// length is the weighted token count.
	length      uint16
	spamPercent uint8
}

const pageRecordBytes = 25

// encodeRecords writes the fields of each record in declaration order, little-endian.
func encodeRecords(records []pageRecord) []byte {
	data := make([]byte, 0, len(records)*pageRecordBytes)
	for _, record := range records {
		data = binary.LittleEndian.AppendUint64(data, uint64(record.pageID))
		data = binary.LittleEndian.AppendUint64(data, uint64(record.fingerprint))
		data = binary.LittleEndian.AppendUint32(data, record.hostHash)
		data = binary.LittleEndian.AppendUint16(data, record.languageHash)
		data = binary.LittleEndian.AppendUint16(data, record.length)
		data = append(data, record.spamPercent)
	}
	return data
}

func decodeRecords(data []byte) []pageRecord {
	records := make([]pageRecord, 0, len(data)/pageRecordBytes)
	for record := range slices.Chunk(data, pageRecordBytes) {
		records = append(records, pageRecord{
			pageID:       int64(binary.LittleEndian.Uint64(record)),
			fingerprint:  Fingerprint(binary.LittleEndian.Uint64(record[8:])),
			hostHash:     binary.LittleEndian.Uint32(record[16:]),
			languageHash: binary.LittleEndian.Uint16(record[20:]),
			length:       binary.LittleEndian.Uint16(record[22:]),
			spamPercent:  record[24],
		})
	}
	return records
}

// encodePostings writes the count as a varint, one byte per frequency, then the gaps between
// ordinals as varints.
func encodePostings(list postingList) []byte {
	data := binary.AppendUvarint(make([]byte, 0, 3*len(list)+1), uint64(len(list)))
	for _, posting := range list {
		data = append(data, posting.frequency)
	}
	previous := uint32(0)
	for _, posting := range list {
		data = binary.AppendUvarint(data, uint64(posting.ordinal-previous))
		previous = posting.ordinal
	}
	return data
}

func decodePostings(data []byte) postingList {
	count, size := binary.Uvarint(data)
	frequencies, gaps := data[size:size+int(count)], data[size+int(count):]
	list, ordinal := make(postingList, count), uint32(0)
	for index, frequency := range frequencies {
		gap, size := binary.Uvarint(gaps)
		gaps = gaps[size:]
		ordinal += uint32(gap)
		list[index] = posting{ordinal: ordinal, frequency: frequency}
	}
	return list
}

type termCount struct {
	term      analysis.Term
	pageCount uint32
}

const termCountBytes = 12

// encodeTermCounts writes each term and its page count, little-endian.
func encodeTermCounts(counts []termCount) []byte {
	data := make([]byte, 0, len(counts)*termCountBytes)
	for _, count := range counts {
		data = binary.LittleEndian.AppendUint64(data, uint64(count.term))
		data = binary.LittleEndian.AppendUint32(data, count.pageCount)
	}
	return data
}

func decodeTermCounts(data []byte) map[analysis.Term]uint32 {
	counts := make(map[analysis.Term]uint32, len(data)/termCountBytes)
	for entry := range slices.Chunk(data, termCountBytes) {
		counts[analysis.Term(binary.LittleEndian.Uint64(entry))] = binary.LittleEndian.Uint32(entry[8:])
	}
	return counts
}

// encodeVocabulary writes one "word count" line per word.
func encodeVocabulary(counts map[string]int) []byte {
	data := []byte{}
	for _, word := range slices.Sorted(maps.Keys(counts)) {
		data = append(append(data, word...), ' ')
		data = append(strconv.AppendInt(data, int64(counts[word]), 10), '\n')
	}
	return data
}

// decodeVocabulary adds the counts in data to counts.
func decodeVocabulary(data []byte, counts map[string]int) {
	for line := range strings.Lines(string(data)) {
		word, countText, _ := strings.Cut(strings.TrimSuffix(line, "\n"), " ")
		count, _ := strconv.Atoi(countText)
		counts[word] += count
	}
}
