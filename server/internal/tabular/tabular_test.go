package tabular_test

import (
	"strings"
	"testing"

	"querent/internal/tabular"
)

func TestParseReadsSpreadsheetVariantsLikeACleanFile(t *testing.T) {
	cases := map[string]string{
		"clean":                  "file,title\na.mp3,\"Hé, ho\"\n",
		"semicolons":             "file;title\na.mp3;Hé, ho\n",
		"tabs":                   "file\ttitle\na.mp3\tHé, ho",
		"BOM and CRLF":           "\ufefffile,title\r\na.mp3,\"Hé, ho\"\r\n",
		"CR line endings":        "file;title\ra.mp3;Hé, ho\r",
		"header case and spaces": " File , TITLE \na.mp3 , \"Hé, ho\"\n",
		"title and empty rows":   "sep=;\nMy songs;;\n;;\nfile;title;\n\n;;\na.mp3;Hé, ho;\n;;\n",
		"reordered columns":      "title;year;file\nHé, ho;1999;a.mp3\n",
		"repeated header":        "file;title\nfile;title\na.mp3;Hé, ho\n",
		"UTF-16 with BOM":        "\xff\xfe" + strings.Join(strings.Split("file\ttitle\na.mp3\tH", ""), "\x00") + "\x00\xe9\x00,\x00 \x00h\x00o\x00",
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			rows, err := tabular.Parse([]byte(content), "file", "title")
			if err != nil || len(rows) != 1 || rows[0].Get("file") != "a.mp3" || rows[0].Get("title") != "Hé, ho" {
				t.Errorf("Parse = %v, %v; expected one row of a.mp3", rows, err)
			}
		})
	}
}

func TestParseNamesTheCauseOfARejectedFile(t *testing.T) {
	cases := map[string]struct{ content, expectedMessage string }{
		"missing column":   {"file,name\na,b\n", "required columns: file, title"},
		"Windows-1252":     {"file,title\na,H\xe9\n", "CSV UTF-8"},
		"duplicate column": {"file,title,Title\na,b,c\n", `"title" twice`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := tabular.Parse([]byte(testCase.content), "file", "title")
			if err == nil || !strings.Contains(err.Error(), testCase.expectedMessage) {
				t.Errorf("error = %v, expected %q", err, testCase.expectedMessage)
			}
		})
	}
}

func TestParseMarksAMalformedRowWithItsLine(t *testing.T) {
	cases := map[string]string{
		"extra cells":    "file,title,artist\n\na,b,c,d\n",
		"unclosed quote": "file,title,artist\n\na,\"b,c\nd,e,f\n",
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			rows, err := tabular.Parse([]byte(content), "file", "title")
			if err != nil || len(rows) != 1 || rows[0].Err == nil || rows[0].Line != 3 {
				t.Errorf("Parse = %v, %v; expected an error on line 3", rows, err)
			}
		})
	}
}

func FuzzParse(f *testing.F) {
	f.Add([]byte("Songs\nfile;title\na;\"b\"\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		rows, _ := tabular.Parse(content, "file", "title")
		for _, row := range rows {
			if row.Line < 2 {
				t.Errorf("row starts on line %d, expected a line below the header", row.Line)
			}
		}
	})
}
