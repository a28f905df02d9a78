package speech

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"
)

// modelPaths are the files that the decoder opens.
type modelPaths struct {
	languageModel, dictionary, utteranceList string
}

// modelFiles is this process's copy, on disk, of the model in the table speech_models.
type modelFiles struct {
	// mutex is held for reading while a decoder uses the files.
	mutex     sync.RWMutex
	directory string
	version   int64
	paths     modelPaths
}

// acquire returns the paths of the newest model, or of the one in stockDirectory when none has been
// built. They stay valid until release is called.
func (f *modelFiles) acquire(ctx context.Context, pool *pgxpool.Pool, stockDirectory string) (paths modelPaths, release func(), err error) {
	version, err := getModelVersion(ctx, pool)
	if err != nil {
		return paths, nil, err
	}
	f.mutex.RLock()
	if !f.isCurrent(version) {
		f.mutex.RUnlock()
		if err := f.refresh(ctx, pool, stockDirectory, version); err != nil {
			return paths, nil, fmt.Errorf("load speech model: %w", err)
		}
		f.mutex.RLock()
	}
	return f.paths, f.mutex.RUnlock, nil
}

// isCurrent also notices when the system has cleaned its temporary directory.
func (f *modelFiles) isCurrent(version int64) bool {
	_, err := os.Stat(f.paths.utteranceList)
	return err == nil && f.version == version
}

func (f *modelFiles) refresh(ctx context.Context, pool *pgxpool.Pool, stockDirectory string, version int64) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.isCurrent(version) {
		return nil
	}
	directory, err := os.MkdirTemp("", "querent-speech")
	if err != nil {
		return err
	}
	modelDirectory := stockDirectory
	if version != noModelVersion {
		modelDirectory, err = directory, downloadModel(ctx, pool, directory)
	}
	paths := modelPaths{filepath.Join(modelDirectory, languageModelName), filepath.Join(modelDirectory, dictionaryName), filepath.Join(directory, "utterances.ctl")}
	if err := errors.Join(err, os.WriteFile(paths.utteranceList, []byte(utteranceList), 0o600)); err != nil {
		return errors.Join(err, os.RemoveAll(directory))
	}
	previousDirectory := f.directory
	f.directory, f.version, f.paths = directory, version, paths
	return os.RemoveAll(previousDirectory)
}

func downloadModel(ctx context.Context, pool *pgxpool.Pool, directory string) error {
	var languageModel, dictionary []byte
	if err := pool.QueryRow(ctx, `SELECT language_model, dictionary FROM speech_models`).Scan(&languageModel, &dictionary); err != nil {
		return err
	}
	return errors.Join(
		os.WriteFile(filepath.Join(directory, languageModelName), languageModel, 0o600),
		os.WriteFile(filepath.Join(directory, dictionaryName), dictionary, 0o600),
	)
}

func (f *modelFiles) remove() {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	_ = os.RemoveAll(f.directory) // The system cleans its temporary directory anyway.
}
