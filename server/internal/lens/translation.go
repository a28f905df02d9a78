package lens

import (
	"cmp"
	"context"
	"image"
	"strings"

	"querent/internal/ocr"
	"querent/internal/translate"
)

// Block is a line of text, or the wrapped lines of one sentence.
type Block struct {
	// Line has the joined text and the box around all lines. For typed text it has only the text.
	ocr.Line
	LineCount int
	// IsInPreviousRow is true for a later cell of a row, such as a price.
	IsInPreviousRow bool
	Translation     translate.Segment

	lastLineBox ocr.Box
}

// TranslationResult is the outcome of Translate mode.
type TranslationResult struct {
	Status         translate.Status
	Source, Target string
	Text           string
	Blocks         []Block
	// PhotoSize is the size to which the boxes refer. It is zero for typed text.
	PhotoSize image.Point
}

func (s *Service) translateText(ctx context.Context, request Request) (Result, error) {
	lines, photoSize, err := s.readLines(ctx, request)
	if err != nil {
		return Result{}, err
	}
	language := cmp.Or(request.SourceLanguage, translate.DetectLanguage(joinBlocks(lines, getOriginal)), request.SourceLanguageHint)
	blocks := joinWrappedLines(lines, language, request.Text != "")
	segments := make([]string, len(blocks))
	for index, block := range blocks {
		segments[index] = block.Text
	}
	translated, err := s.Translator.Translate(ctx, translate.Request{
		Segments: segments, Source: request.SourceLanguage, SourceHint: request.SourceLanguageHint, Target: cmp.Or(request.TargetLanguage, request.Language),
	})
	if err != nil {
		return Result{}, err
	}
	for index := range blocks {
		blocks[index].Translation = translated.Segments[index]
	}
	result := TranslationResult{Status: translated.Status, Source: translated.Source, Target: translated.Target, Blocks: blocks, PhotoSize: photoSize}
	if translated.Status == translate.StatusTranslated || translated.Status == translate.StatusSameLanguage {
		result.Text = joinBlocks(blocks, func(block Block) string { return block.Translation.Text })
	}
	return Result{RecognizedText: joinBlocks(blocks, getOriginal), Translation: &result}, nil
}

// readLines returns one Block per line of the photo, or per line and tab-separated cell of the text.
func (s *Service) readLines(ctx context.Context, request Request) (blocks []Block, photoSize image.Point, err error) {
	if request.Text != "" {
		return splitText(request.Text), image.Point{}, nil
	}
	picture, err := s.decodePhotoOfText(request)
	if err != nil {
		return nil, image.Point{}, err
	}
	options := ocr.Options{Language: request.SourceLanguage}
	if request.SourceLanguage == "" {
		options = ocr.Options{Language: request.SourceLanguageHint, DetectLanguage: translate.DetectLanguage}
	}
	lines, err := s.TextRecognizer.Recognize(ctx, picture, options)
	for index, line := range lines {
		blocks = append(blocks, Block{Line: line, LineCount: 1, IsInPreviousRow: index > 0 && line.IsInRowOf(lines[index-1]), lastLineBox: line.Box})
	}
	return blocks, picture.Rect.Size(), err
}

func splitText(text string) (blocks []Block) {
	for row := range strings.Lines(text) {
		isInPreviousRow := false
		for cell := range strings.SplitSeq(row, "\t") {
			if cell = strings.TrimSpace(cell); cell != "" {
				blocks = append(blocks, Block{Line: ocr.Line{Text: cell}, LineCount: 1, IsInPreviousRow: isInPreviousRow})
				isInPreviousRow = true
			}
		}
	}
	return blocks
}

func joinWrappedLines(lines []Block, language string, isTyped bool) (blocks []Block) {
	for _, line := range lines {
		if len(blocks) > 0 && !line.IsInPreviousRow {
			last := &blocks[len(blocks)-1]
			joined, isWrapped := translate.JoinWrappedLines(last.Text, line.Text, language)
			if isWrapped && (isTyped || last.lastLineBox.IsDirectlyAbove(line.Box)) {
				last.Text, last.Box, last.lastLineBox = joined, last.Box.Union(line.Box), line.Box
				last.LineCount++
				continue
			}
		}
		blocks = append(blocks, line)
	}
	return blocks
}

func getOriginal(block Block) string { return block.Text }

// joinBlocks is the inverse of splitText.
func joinBlocks(blocks []Block, getText func(Block) string) string {
	var text strings.Builder
	for _, block := range blocks {
		if block.IsInPreviousRow {
			text.WriteString("\t" + getText(block))
		} else {
			text.WriteString("\n" + getText(block))
		}
	}
	return strings.TrimPrefix(text.String(), "\n")
}
