package main

import (
	"cmp"
	"context"
	_ "embed"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"

	"querent/dev/fixtures"
	"querent/internal/app"
	"querent/internal/audio"
	"querent/internal/midi"
	"querent/internal/midi/miditest"
	"querent/internal/runner"
	"querent/internal/tabular"
)

const (
	// recordedTuneCount tunes also get a WAV file, which can be played to try "Listen nearby".
	recordedTuneCount   = 3
	recordingSampleRate = 16000
)

//go:embed tunes.tsv
var tunesTable []byte

// notePattern matches a letter, an optional sharp, an octave (default 4) and beats (default 1).
var notePattern = regexp.MustCompile(`^([A-G])(#?)(\d?)(?::([\d.]+))?$`)

// loadSongs writes the public-domain tunes to the dev state directory and imports them from there.
func loadSongs(ctx context.Context, application *app.App, _ *fixtures.Catalog) error {
	directory := filepath.Join(filepath.Dir(application.Config.TLSCertFile), "songs")
	if err := writeTunes(directory); err != nil {
		return err
	}
	_, err := application.Songs.Import(ctx, directory, rejectionLogger{})
	return err
}

func writeTunes(directory string) error {
	rows, err := tabular.Parse(tunesTable, "title", "artist", "beats_per_minute", "notes")
	if err != nil {
		return err
	}
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	for index, row := range rows {
		notes, err := parseNotes(row.Get("notes"), row.Get("beats_per_minute"))
		if err != nil {
			return fmt.Errorf("tunes.tsv line %d: %w", row.Line, err)
		}
		stem := filepath.Join(directory, row.Get("artist")+" - "+row.Get("title"))
		if err := os.WriteFile(stem+".mid", miditest.EncodeFile(midi.Part{Notes: notes}), 0o600); err != nil {
			return err
		}
		if index < recordedTuneCount && runner.IsInstalled(audio.Program) {
			samples := miditest.Synthesize(notes, miditest.Voice, recordingSampleRate)
			if err := os.WriteFile(stem+".wav", audio.EncodeWAV(samples, recordingSampleRate), 0o600); err != nil {
				return err
			}
		}
	}
	return nil
}

func parseNotes(notation, beatsPerMinute string) ([]midi.Note, error) {
	const chromaticScale = "C D EF G A B"
	tempo, err := strconv.ParseFloat(beatsPerMinute, 64)
	if err != nil {
		return nil, err
	}
	var notes []midi.Note
	start := 0.0
	for word := range strings.FieldsSeq(notation) {
		groups := notePattern.FindStringSubmatch(word)
		if groups == nil {
			return nil, fmt.Errorf("%q is not a note such as C, F#5 or G3:1.5", word)
		}
		beats, err := strconv.ParseFloat(cmp.Or(groups[4], "1"), 64)
		if err != nil {
			return nil, err
		}
		octave := int(cmp.Or(groups[3], "4")[0] - '0')
		key, end := 12*(octave+1)+strings.Index(chromaticScale, groups[1])+len(groups[2]), start+beats*60/tempo
		notes, start = append(notes, midi.Note{Key: uint8(key), Start: start, End: end}), end
	}
	return notes, nil
}
