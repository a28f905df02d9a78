package ocr

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"image"
	"strconv"
	"strings"

	"querent/internal/runner"
)

// The columns of Tesseract's TSV output.
const (
	pageColumn       = 1
	leftColumn       = 6
	widthColumn      = 8
	confidenceColumn = 10
	textColumn       = 11
)

// runTesseract sets the words of each of readings from its crop. All crops are pages of one file,
// because starting Tesseract costs as much as reading several lines.
func (r *Recognizer) runTesseract(ctx context.Context, readings []reading, language model) error {
	if len(readings) == 0 {
		return nil
	}
	pages := make([]*image.Gray, len(readings))
	for index, read := range readings {
		pages[index], readings[index].words = read.crop.image, nil
	}
	output, err := r.runner.Run(ctx, runner.Command{
		Program: Program,
		Arguments: []string{"stdin", "stdout", "-l", language.name, "--psm", "7", "--dpi", "300",
			"-c", "tessedit_do_invert=0", "-c", "tessedit_create_tsv=1"},
		// OpenMP's threads slow down lines this small.
		Environment: []string{"OMP_THREAD_LIMIT=1"},
		Stdin:       bytes.NewReader(encodeTIFF(pages)),
	})
	if err != nil {
		return fmt.Errorf("recognize %d lines with model %s: %w", len(pages), language.name, err)
	}
	for row := range strings.Lines(string(output)) {
		if pageNumber, parsed, isWord := parseWord(row); isWord && pageNumber >= 1 && pageNumber <= len(readings) {
			read := &readings[pageNumber-1]
			parsed.left, parsed.right = read.crop.toLineOffset(parsed.left), read.crop.toLineOffset(parsed.right)
			read.words = append(read.words, parsed)
		}
	}
	return nil
}

// parseWord parses a TSV row into a word in crop pixels. isWord is false for the header and the rows of pages, blocks and lines.
func parseWord(row string) (pageNumber int, parsed word, isWord bool) {
	cells := strings.Split(strings.TrimSpace(row), "\t")
	if len(cells) <= textColumn {
		return 0, word{}, false
	}
	var numbers [textColumn]float64
	for column := range numbers {
		number, err := strconv.ParseFloat(cells[column], 64)
		if err != nil {
			return 0, word{}, false
		}
		numbers[column] = number
	}
	return int(numbers[pageColumn]), word{
		text:       strings.TrimSpace(cells[textColumn]),
		left:       numbers[leftColumn],
		right:      numbers[leftColumn] + numbers[widthColumn],
		confidence: numbers[confidenceColumn] / 100,
	}, true
}

// encodeTIFF returns an uncompressed multi-page TIFF file, which x/image/tiff cannot write.
func encodeTIFF(pages []*image.Gray) []byte {
	const longType = 4
	file := []byte("II*\x00")
	for _, page := range pages {
		// Each page is the offset of its directory, its pixels padded to an even length, and the directory.
		pixelOffset, paddingLength := len(file)+4, len(page.Pix)%2
		file = binary.LittleEndian.AppendUint32(file, uint32(pixelOffset+len(page.Pix)+paddingLength))
		file = append(append(file, page.Pix...), make([]byte, paddingLength)...)
		fields := []struct{ tag, value int }{
			{256, page.Rect.Dx()}, // ImageWidth
			{257, page.Rect.Dy()}, // ImageLength
			{258, 8},              // BitsPerSample
			{262, 1},              // PhotometricInterpretation: black is zero
			{273, pixelOffset},    // StripOffsets
			{279, len(page.Pix)},  // StripByteCounts
		}
		file = binary.LittleEndian.AppendUint16(file, uint16(len(fields)))
		for _, field := range fields {
			file = binary.LittleEndian.AppendUint16(file, uint16(field.tag))
			file = binary.LittleEndian.AppendUint16(file, longType)
			file = binary.LittleEndian.AppendUint32(file, 1)
			file = binary.LittleEndian.AppendUint32(file, uint32(field.value))
		}
	}
	return binary.LittleEndian.AppendUint32(file, 0)
}
