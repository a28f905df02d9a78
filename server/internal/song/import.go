package song

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"runtime"
	"slices"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"querent/internal/fingerprint"
	"querent/internal/imagestore"
	"querent/internal/melody"
	"querent/internal/midi"
	"querent/internal/photo"
)

const maxMIDIBytes = 16 << 20

// Progress receives the outcome of each file. It is called concurrently.
type Progress interface {
	ReportImported(count int)
	ReportRejected(location string, cause error)
}

// importer holds the state of one import.
type importer struct {
	*Service
	progress Progress

	mutex           sync.Mutex
	importedSongIDs map[uuid.UUID]bool
	// songsByStem maps the path of each recording, without its extension, to its song.
	songsByStem map[string]Song
}

// Import adds the audio and MIDI files of a directory or of a CSV or TSV list, and continues past
// unreadable files. It returns the imported songs that have no melody and so cannot be hummed.
func (s *Service) Import(ctx context.Context, path string, progress Progress) ([]Entry, error) {
	sources, err := listSources(path, progress)
	if err != nil {
		return nil, err
	}
	isMIDI := func(file source) bool { return hasExtension(file.path, midiExtensions) }
	isAudio := func(file source) bool { return !isMIDI(file) }
	run := &importer{Service: s, progress: progress, importedSongIDs: map[uuid.UUID]bool{}, songsByStem: map[string]Song{}}
	// Recordings come first, so that a melody can take the tags of its recording.
	if err := run.importFiles(ctx, slices.DeleteFunc(slices.Clone(sources), isMIDI), run.readRecording); err != nil {
		return nil, err
	}
	if err := run.importFiles(ctx, slices.DeleteFunc(sources, isAudio), run.readMelody); err != nil {
		return nil, err
	}
	entries, err := s.List(ctx)
	return slices.DeleteFunc(entries, func(entry Entry) bool { return entry.MelodyCount > 0 || !run.importedSongIDs[entry.ID] }), err
}

func (i *importer) importFiles(ctx context.Context, files []source, read func(context.Context, source) (version, error)) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, file := range files {
		group.Go(func() error {
			result, err := read(ctx, file)
			if ctx.Err() != nil {
				return ctx.Err()
			}
			if err != nil {
				i.progress.ReportRejected(file.path, err)
				return nil
			}
			result.song.Title, result.song.Artist = cleanName(result.song.Title), cleanName(result.song.Artist)
			songID, err := i.putVersion(ctx, result)
			if err != nil {
				return err
			}
			i.mutex.Lock()
			defer i.mutex.Unlock()
			i.importedSongIDs[songID] = true
			if result.kind == recordingKind {
				i.songsByStem[removeExtension(file.path)] = result.song
			}
			i.progress.ReportImported(1)
			return nil
		})
	}
	return group.Wait()
}

func (i *importer) readRecording(ctx context.Context, file source) (version, error) {
	if _, err := os.Stat(file.path); err != nil {
		return version{}, err
	}
	samples, err := i.decoder.DecodeFile(ctx, file.path, fingerprint.SampleRate)
	if err != nil {
		return version{}, err
	}
	peaks := fingerprint.ExtractPeaks(samples)
	if len(peaks) < fingerprint.MinPeakCount {
		return version{}, errors.New("audio is silent or too short to recognise")
	}
	tags, err := i.decoder.ReadTags(ctx, file.path)
	if err != nil {
		return version{}, err
	}
	title, artist := parseFileName(file.path)
	if file.title != "" || tags.Title != "" {
		artist = ""
	}
	song := Song{Title: cmp.Or(file.title, tags.Title, title), Artist: cmp.Or(file.artist, tags.Artist, artist)}
	if cover, decodeError := photo.Decode(tags.Cover, int(imagestore.Thumbnail)); decodeError == nil {
		if song.CoverID, err = i.images.Put(ctx, cover, imagestore.Thumbnail); err != nil {
			return version{}, err
		}
	}
	content, err := encodeElements(peaks)
	return version{song, file.path, recordingKind, content}, err
}

func (i *importer) readMelody(_ context.Context, file source) (version, error) {
	if info, err := os.Stat(file.path); err == nil && info.Size() > maxMIDIBytes {
		return version{}, fmt.Errorf("MIDI file is larger than %d MB", maxMIDIBytes>>20)
	}
	data, err := os.ReadFile(file.path)
	if err != nil {
		return version{}, err
	}
	parts, err := midi.Parse(data)
	if err != nil {
		return version{}, err
	}
	notes := melody.ConvertNotes(midi.SelectMelody(parts))
	if len(notes) == 0 {
		return version{}, errors.New("MIDI file has no melody: it has only drums or too few notes")
	}
	song := Song{Title: file.title, Artist: file.artist}
	if recorded, isPaired := i.songsByStem[removeExtension(file.path)]; isPaired && (song.Title == "" || song.Artist == "" && cleanName(song.Title) == recorded.Title) {
		song = recorded
	} else if song.Title == "" {
		song.Title, song.Artist = parseFileName(file.path)
		song.Artist = cmp.Or(file.artist, song.Artist)
	}
	content, err := encodeElements(notes)
	return version{song, file.path, melodyKind, content}, err
}
