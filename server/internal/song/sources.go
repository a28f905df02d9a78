package song

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"querent/internal/tabular"
)

var (
	midiExtensions = []string{".mid", ".midi", ".kar", ".rmi"}
	// audioExtensions includes formats that the decoder refuses, so that they are reported and not skipped.
	audioExtensions = []string{".m4a", ".mp4", ".webm", ".mka", ".ogg", ".oga", ".opus", ".wav", ".flac", ".mp3", ".aac", ".aif", ".aiff", ".ape", ".wma"}
)

// source is a file to import. Title and artist are set only when a list gives them.
type source struct {
	path, title, artist string
}

func hasExtension(path string, extensions []string) bool {
	return slices.Contains(extensions, strings.ToLower(filepath.Ext(path)))
}

func isSongFile(path string) bool {
	return hasExtension(path, midiExtensions) || hasExtension(path, audioExtensions)
}

// listSources returns the files that path names: a directory, one song file, or a CSV or TSV list.
func listSources(path string, progress Progress) ([]source, error) {
	path, err := filepath.Abs(path)
	if err != nil {
		return nil, err
	}
	info, err := os.Stat(path)
	switch {
	case err != nil:
		return nil, err
	case info.IsDir():
		return listDirectory(path, progress)
	case isSongFile(path):
		return []source{{path: path}}, nil
	default:
		return readList(path, progress)
	}
}

func listDirectory(root string, progress Progress) ([]source, error) {
	var sources []source
	// Unlike filepath.WalkDir, a walk over DirFS follows a root that is a symbolic link.
	err := fs.WalkDir(os.DirFS(root), ".", func(name string, entry fs.DirEntry, err error) error {
		path := filepath.Join(root, name)
		switch {
		case err != nil:
			progress.ReportRejected(path, err)
		case name != "." && strings.HasPrefix(entry.Name(), "."): // Includes the "._" files of macOS.
			if entry.IsDir() {
				return fs.SkipDir
			}
		case !entry.IsDir() && isSongFile(path):
			sources = append(sources, source{path: path})
		}
		return nil
	})
	if err == nil && len(sources) == 0 {
		return nil, fmt.Errorf("%s contains no audio or MIDI files", root)
	}
	return sources, err
}

func readList(path string, progress Progress) ([]source, error) {
	rows, err := tabular.ReadFile(path, "file", "title")
	if err != nil {
		return nil, err
	}
	var sources []source
	for _, row := range rows {
		file := row.Get("file")
		if row.Err == nil && file == "" {
			row.Err = errors.New("file is empty")
		}
		if row.Err != nil {
			progress.ReportRejected(fmt.Sprintf("line %d", row.Line), row.Err)
			continue
		}
		if !filepath.IsAbs(file) {
			// A list that was saved on Windows separates directories with backslashes.
			file = filepath.Join(filepath.Dir(path), strings.ReplaceAll(file, `\`, "/"))
		}
		sources = append(sources, source{file, row.Get("title"), row.Get("artist")})
	}
	return sources, nil
}
