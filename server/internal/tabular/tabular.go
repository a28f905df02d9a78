// Package tabular reads CSV and TSV files as spreadsheet programs save them.
package tabular

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// maxTitleRows is the number of rows that may precede the header.
const maxTitleRows = 20

var delimiters = []rune{',', ';', '\t', '|'}

// Row is one non-empty data row.
type Row struct {
	// Line is the 1-based line of the file on which the row starts.
	Line int
	// Err is set when the row's cells cannot be assigned to columns.
	Err   error
	cells map[string]string
}

// Get returns the trimmed cell of the lowercase column name, or "" when there is none.
func (r Row) Get(column string) string {
	return r.cells[column]
}

// ReadFile returns the rows of the file at path. See Parse.
func ReadFile(path string, requiredColumns ...string) ([]Row, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	rows, err := Parse(content, requiredColumns...)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	return rows, nil
}

// Parse returns the rows below the header, which is the first row that has all requiredColumns in
// any letter case. The header determines the delimiter.
func Parse(content []byte, requiredColumns ...string) ([]Row, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), content)
	if err != nil || !utf8.Valid(decoded) || slices.Contains(decoded, 0) {
		return nil, errors.New(`the file is not UTF-8 text; save it as "CSV UTF-8"`)
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(norm.NFC.String(string(decoded)))
	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, true
		reader.TrimLeadingSpace = delimiter != '\t'
		if header := findHeader(reader, requiredColumns); header != nil {
			return readRows(reader, header)
		}
	}
	return nil, fmt.Errorf("no header row has the required columns: %s", strings.Join(requiredColumns, ", "))
}

func findHeader(reader *csv.Reader, requiredColumns []string) []string {
	for range maxTitleRows + 1 {
		record, err := reader.Read()
		if err != nil {
			return nil
		}
		names := normalizeNames(record)
		if !slices.ContainsFunc(requiredColumns, func(column string) bool { return !slices.Contains(names, column) }) {
			return names
		}
	}
	return nil
}

func normalizeNames(record []string) []string {
	names := make([]string, len(record))
	for index, cell := range record {
		names[index] = strings.ToLower(strings.TrimSpace(cell))
	}
	return names
}

func readRows(reader *csv.Reader, header []string) ([]Row, error) {
	for index, name := range header {
		if name != "" && slices.Index(header, name) != index {
			return nil, fmt.Errorf("the header has the column %q twice", name)
		}
	}
	var rows []Row
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, err
		}
		if isBlank(record) || slices.Equal(normalizeNames(record), header) {
			continue
		}
		line, _ := reader.FieldPos(0)
		rows = append(rows, newRow(line, header, record, reader.Comma))
	}
}

func newRow(line int, header, record []string, delimiter rune) Row {
	if len(record) > len(header) && !isBlank(record[len(header):]) {
		return Row{Line: line, Err: fmt.Errorf("the row has %d cells and the header has %d; quote cells that contain %q", len(record), len(header), delimiter)}
	}
	cells := make(map[string]string, len(header))
	for index, cell := range record[:min(len(record), len(header))] {
		if strings.Contains(cell, "\n") && strings.Count(cell, string(delimiter)) >= len(header) && len(record) < len(header) {
			return Row{Line: line, Err: errors.New("a quoted cell has no closing quote and includes the following lines")}
		}
		cells[header[index]] = strings.TrimSpace(cell)
	}
	return Row{Line: line, cells: cells}
}

func isBlank(cells []string) bool {
	return strings.TrimSpace(strings.Join(cells, "")) == ""
}
