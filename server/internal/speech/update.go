package speech

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"querent/internal/database"
	"querent/internal/runner"
)

const (
	noModelVersion = -1
	// The model learns from the start of at most maxSampledPages, and maxSampledCharacters in all.
	maxSampledPages      = 10_000
	maxSampledCharacters = 3_000_000
)

// CanBuildModel reports whether PocketSphinx transcribes and the tool that compiles its model is installed.
func (s *Service) CanBuildModel() bool {
	return s.config.ServerURL == "" && s.isSphinxInstalled() && runner.IsInstalled(CompilerProgram)
}

// UpdateModel builds the language model from the indexed English pages and stores it for every
// process. It does nothing when the index has not changed or CanBuildModel is false.
func (s *Service) UpdateModel(ctx context.Context) error {
	if !s.CanBuildModel() {
		return nil
	}
	indexVersion, err := database.GetIndexVersion(ctx, s.pool, database.TextIndex)
	if err != nil {
		return err
	}
	if modelVersion, err := getModelVersion(ctx, s.pool); err != nil || modelVersion >= indexVersion {
		return err
	}
	texts, err := s.samplePages(ctx)
	if err != nil {
		return err
	}
	model, err := s.buildModel(ctx, texts)
	if err != nil {
		return fmt.Errorf("build speech model: %w", err)
	}
	// Of two concurrent builds, the one that read the newer index wins.
	_, err = s.pool.Exec(ctx, `
		INSERT INTO speech_models AS stored (index_version, language_model, dictionary) VALUES ($1, $2, $3)
		ON CONFLICT (language) DO UPDATE SET index_version = $1, language_model = $2, dictionary = $3
		WHERE stored.index_version < $1`, indexVersion, model.languageModel, model.dictionary)
	if err != nil {
		return fmt.Errorf("store speech model: %w", err)
	}
	return nil
}

func getModelVersion(ctx context.Context, querier database.Querier) (version int64, err error) {
	if err := querier.QueryRow(ctx, `SELECT coalesce(max(index_version), $1) FROM speech_models`, noModelVersion).Scan(&version); err != nil {
		return 0, fmt.Errorf("get speech model version: %w", err)
	}
	return version, nil
}

// samplePages returns titles and texts. Ordering by hash samples evenly and repeatably.
func (s *Service) samplePages(ctx context.Context) ([]string, error) {
	rows, _ := s.pool.Query(ctx, `
		WITH sample AS (
			SELECT id FROM pages
			WHERE split_part(language, '-', 1) = $1 AND spam_score < $2 AND host NOT IN (SELECT host FROM blocked_hosts)
			ORDER BY content_hash LIMIT $3)
		SELECT title || E'\n' || left(body, $4 / (SELECT count(*) FROM sample)::integer) FROM pages JOIN sample USING (id)`,
		sphinxLanguage, s.config.SpamLimit, maxSampledPages, maxSampledCharacters)
	texts, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("sample pages: %w", err)
	}
	return texts, nil
}
