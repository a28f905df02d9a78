package song

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"querent/internal/audio"
	"querent/internal/audio/audiotest"
	"querent/internal/database/databasetest"
	"querent/internal/imagestore"
	"querent/internal/midi"
	"querent/internal/midi/miditest"
	"querent/internal/photo/phototest"
	"querent/internal/runner"
	"querent/internal/runner/runnertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

var (
	tune     = miditest.GenerateMelody(1, 20)
	samples  = miditest.Synthesize(tune, miditest.Voice, audiotest.SampleRate)
	wavFile  = audio.EncodeWAV(samples, audiotest.SampleRate)
	midiFile = miditest.EncodeFile(midi.Part{Notes: tune})
)

type files map[string][]byte

type fakeProgress struct {
	mutex      sync.Mutex
	rejections []string
}

func (p *fakeProgress) ReportImported(int) {}

func (p *fakeProgress) ReportRejected(location string, cause error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.rejections = append(p.rejections, filepath.Base(location)+": "+cause.Error())
}

func newService(t *testing.T) *Service {
	runnertest.RequireProgram(t, audio.Program)
	pool := databasetest.NewPool(t)
	return NewService(pool, audio.NewDecoder(runner.New(2)), imagestore.New(pool))
}

func writeFiles(t *testing.T, contents files) string {
	directory := t.TempDir()
	for name, content := range contents {
		if err := os.WriteFile(filepath.Join(directory, name), content, 0o600); err != nil {
			t.Fatal(err)
		}
	}
	return directory
}

func mustImport(t *testing.T, service *Service, path string) (withoutMelody []Entry, rejections []string) {
	t.Helper()
	progress := &fakeProgress{}
	withoutMelody, err := service.Import(t.Context(), path, progress)
	if err != nil {
		t.Fatal(err)
	}
	return withoutMelody, slices.Sorted(slices.Values(progress.rejections))
}

// requireCatalogue compares the songs, as "title|artist|recordings|melodies", and returns them.
func requireCatalogue(t *testing.T, service *Service, expected ...string) []Entry {
	t.Helper()
	entries, err := service.List(t.Context())
	var actual []string
	for _, entry := range entries {
		actual = append(actual, fmt.Sprintf("%s|%s|%d|%d", entry.Title, entry.Artist, entry.RecordingCount, entry.MelodyCount))
	}
	if difference := cmp.Diff(expected, actual); err != nil || difference != "" {
		t.Fatalf("error %v, catalogue differs:\n%s", err, difference)
	}
	return entries
}

func encodeTagged(t *testing.T, extension string) []byte {
	return audiotest.Encode(t, samples, extension, "-metadata", "title=Für Elise", "-metadata", "artist=Beethoven")
}

func TestTagsOverrideTheFileName(t *testing.T) {
	for _, extension := range []string{".mp3", ".ogg"} {
		t.Run(extension, func(t *testing.T) {
			service := newService(t)
			mustImport(t, service, writeFiles(t, files{"Unknown - Track" + extension: encodeTagged(t, extension)}))
			requireCatalogue(t, service, "Für Elise|Beethoven|1|0")
		})
	}
}

func TestEmbeddedCoverIsStored(t *testing.T) {
	service := newService(t)
	cover := filepath.Join(writeFiles(t, files{"cover.jpg": phototest.EncodeJPEG(t, phototest.DrawScene(1))}), "cover.jpg")
	file := audiotest.Encode(t, samples, ".mp3", "-i", cover, "-map", "0", "-map", "1", "-c:v", "copy")

	mustImport(t, service, writeFiles(t, files{"Song.mp3": file}))

	if _, err := service.images.Get(t.Context(), requireCatalogue(t, service, "Song||1|0")[0].CoverID); err != nil {
		t.Error(err)
	}
}

func TestMIDIFileTakesTheTagsOfTheRecordingWithItsName(t *testing.T) {
	service := newService(t)
	mustImport(t, service, writeFiles(t, files{"track1.flac": encodeTagged(t, ".flac"), "track1.MID": midiFile}))
	requireCatalogue(t, service, "Für Elise|Beethoven|1|1")
}

func TestMelodyAndRecordingPairByTitleInEitherOrder(t *testing.T) {
	melody, recording := writeFiles(t, files{"fur_elise.mid": midiFile}), writeFiles(t, files{"Beethoven - Für Elise.wav": wavFile})
	for name, paths := range map[string][]string{"melody first": {melody, recording}, "recording first": {recording, melody}} {
		t.Run(name, func(t *testing.T) {
			service := newService(t)
			mustImport(t, service, paths[0])
			mustImport(t, service, paths[1])
			requireCatalogue(t, service, "Für Elise|Beethoven|1|1")
		})
	}
}

func TestSongsWithoutAMelodyAreReported(t *testing.T) {
	withoutMelody, _ := mustImport(t, newService(t), writeFiles(t, files{"Audio only.wav": wavFile, "Melody.mid": midiFile}))
	if len(withoutMelody) != 1 || withoutMelody[0].Title != "Audio only" {
		t.Errorf("songs without a melody = %v", withoutMelody)
	}
}

func TestUnreadableFilesAreReportedAndTheRestImported(t *testing.T) {
	service := newService(t)
	_, rejections := mustImport(t, service, writeFiles(t, files{
		"damaged.mp3": []byte("text"),
		"drums.mid":   miditest.EncodeFile(midi.Part{Channel: 9, Notes: tune}),
		"silent.wav":  audio.EncodeWAV(make([]int16, 40000), audiotest.SampleRate),
		"._Good.mid":  []byte("resource fork"),
		"notes.txt":   []byte("text"),
		"Good.mid":    midiFile,
	}))

	requireCatalogue(t, service, "Good||0|1")
	expected := []string{"damaged.mp3: audio is damaged", "drums.mid: MIDI file has no melody", "silent.wav: audio is silent"}
	if !slices.EqualFunc(rejections, expected, strings.HasPrefix) {
		t.Errorf("rejections = %q", rejections)
	}
}

func TestRepeatedImportKeepsTheSongID(t *testing.T) {
	service, directory := newService(t), writeFiles(t, files{"Song.mid": midiFile})
	mustImport(t, service, directory)
	before := requireCatalogue(t, service, "Song||0|1")

	mustImport(t, service, directory)

	if after := requireCatalogue(t, service, "Song||0|1"); after[0].ID != before[0].ID {
		t.Errorf("id changed from %s to %s", before[0].ID, after[0].ID)
	}
}

func TestCorrectedListRenamesTheSong(t *testing.T) {
	service := newService(t)
	directory := writeFiles(t, files{"1.mid": midiFile, "old.csv": []byte("file,title\n1.mid,Lulaby\n"), "new.tsv": []byte("file\ttitle\tartist\n1.mid\tLullaby\tBrahms\n")})

	mustImport(t, service, filepath.Join(directory, "old.csv"))
	mustImport(t, service, filepath.Join(directory, "new.tsv"))

	requireCatalogue(t, service, "Lullaby|Brahms|0|1")
}

func TestRemovedSongNoLongerMatches(t *testing.T) {
	service := newService(t)
	mustImport(t, service, writeFiles(t, files{"Song.mid": midiFile}))
	matches, err := service.IdentifyHum(t.Context(), wavFile)
	if err != nil || len(matches) != 1 {
		t.Fatalf("before removal: matches %v, error %v", matches, err)
	}

	if err := service.Remove(t.Context(), []uuid.UUID{matches[0].ID}); err != nil {
		t.Fatal(err)
	}

	if matches, err := service.IdentifyHum(t.Context(), wavFile); err != nil || len(matches) > 0 {
		t.Errorf("after removal: matches %v, error %v", matches, err)
	}
}
