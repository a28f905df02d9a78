package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"querent/internal/app/apptest"
	"querent/internal/audio"
	"querent/internal/audio/audiotest"
	"querent/internal/httpapi"
	"querent/internal/midi"
	"querent/internal/midi/miditest"
	"querent/internal/runner/runnertest"
)

type strictSongProgress struct{ t *testing.T }

func (strictSongProgress) ReportImported(int) {}

func (p strictSongProgress) ReportRejected(location string, cause error) {
	p.t.Errorf("%s: %v", location, cause)
}

func playTune(notes []midi.Note) []int16 {
	return miditest.Synthesize(notes, miditest.Voice, audiotest.SampleRate)
}

// startSongServer imports the recording and the melody of tune as "Lullaby" by "Brahms".
func startSongServer(t *testing.T, tune []midi.Note) *apptest.Server {
	runnertest.RequireProgram(t, audio.Program)
	server, directory := apptest.Start(t, apptest.Options{}), t.TempDir()
	for extension, file := range map[string][]byte{
		".mid": miditest.EncodeFile(midi.Part{Notes: tune}),
		".wav": audio.EncodeWAV(playTune(tune), audiotest.SampleRate),
	} {
		if err := os.WriteFile(filepath.Join(directory, "Brahms - Lullaby"+extension), file, 0o600); err != nil {
			t.Fatal(err)
		}
	}
	if _, err := server.App.Songs.Import(t.Context(), directory, strictSongProgress{t}); err != nil {
		t.Fatal(err)
	}
	return server
}

func postSong(t *testing.T, server *apptest.Server, sourceType string, clip []byte) ([]httpapi.SongMatch, error) {
	var response httpapi.SongResponse
	fields := map[string]string{"sourceType": sourceType, "region": "US", "language": "en"}
	err := server.PostMultipart(t.Context(), "/song", fields, map[string][]byte{"audio": clip}, &response)
	return response.Matches, err
}

func TestSongSearch(t *testing.T) {
	tune := miditest.GenerateMelody(1, 40)
	server := startSongServer(t, tune)
	clipsBySource := map[string][]midi.Note{
		"hum":    miditest.Transform(tune[10:28], -9, 0.9),
		"nearby": miditest.Transform(tune[10:36], 0, 1),
	}

	for sourceType, notes := range clipsBySource {
		t.Run(sourceType+" identifies the song from an M4A clip", func(t *testing.T) {
			matches, err := postSong(t, server, sourceType, audiotest.Encode(t, playTune(notes), ".m4a"))
			if err != nil || len(matches) != 1 || matches[0].Title != "Lullaby" || matches[0].Artist != "Brahms" || matches[0].Confidence < 0.5 {
				t.Errorf("matches %+v, error %v", matches, err)
			}
		})
		t.Run(sourceType+" stays below the threshold for an unknown song", func(t *testing.T) {
			matches, err := postSong(t, server, sourceType, audio.EncodeWAV(playTune(miditest.GenerateMelody(2, 20)), audiotest.SampleRate))
			if err != nil || len(matches) > 0 && matches[0].Confidence >= 0.5 {
				t.Errorf("matches %+v, error %v", matches, err)
			}
		})
	}

	badInputs := []struct {
		name, sourceType string
		clip             []byte
		expectedStatus   int
	}{
		{"zero bytes", "hum", []byte{}, http.StatusBadRequest},
		{"unknown source type", "lyrics", []byte("audio"), http.StatusBadRequest},
		{"playlist", "nearby", []byte("#EXTM3U\nsong.mp3\n"), http.StatusUnsupportedMediaType},
		{"31 s", "hum", audio.EncodeWAV(audiotest.GenerateTone(440, 31), audiotest.SampleRate), http.StatusRequestEntityTooLarge},
	}
	for _, test := range badInputs {
		t.Run(test.name+" is refused", func(t *testing.T) {
			_, err := postSong(t, server, test.sourceType, test.clip)
			_ = apptest.RequireProblem(t, err, test.expectedStatus)
		})
	}
}
