package feature

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/text/language"
)

// Service stores flags. It reads them per request, so a change applies to every process at once.
type Service struct {
	pool         *pgxpool.Pool
	supportByKey map[string]Support
}

// NewService returns a Service. A key that supportByKey lacks is fully supported.
func NewService(pool *pgxpool.Pool, supportByKey map[string]Support) *Service {
	return &Service{pool: pool, supportByKey: supportByKey}
}

// List returns every flag in the order of Keys.
func (s *Service) List(ctx context.Context) ([]Flag, error) {
	return s.readFlags(ctx, Keys)
}

// Require returns a Forbidden error unless the feature key is available in region and language.
func (s *Service) Require(ctx context.Context, key, region, language string) error {
	if err := validateKey(key); err != nil {
		return err
	}
	flags, err := s.readFlags(ctx, []string{key})
	if err != nil {
		return err
	}
	return flags[0].Check(region, language)
}

// Set replaces the lists of a flag. A nil list keeps its current value, and an empty one allows nothing.
func (s *Service) Set(ctx context.Context, key string, regions, languages []string) error {
	if err := validateKey(key); err != nil {
		return err
	}
	regions, err := normalizeList(regions, normalizeRegion)
	if err != nil {
		return err
	}
	languages, err = normalizeList(languages, normalizeLanguage)
	if err != nil {
		return err
	}
	_, err = s.pool.Exec(ctx, `
		INSERT INTO feature_flags AS flag VALUES ($1, coalesce($2, '{*}'::text[]), coalesce($3, '{*}'::text[]))
		ON CONFLICT (key) DO UPDATE SET
			allowed_regions = coalesce($2, flag.allowed_regions),
			allowed_languages = coalesce($3, flag.allowed_languages)`, key, regions, languages)
	if err != nil {
		return fmt.Errorf("set flag %s: %w", key, err)
	}
	return nil
}

func (s *Service) readFlags(ctx context.Context, keys []string) ([]Flag, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT key, coalesce(allowed_regions, '{*}'), coalesce(allowed_languages, '{*}')
		FROM unnest($1::text[]) WITH ORDINALITY AS requested (key, position)
		LEFT JOIN feature_flags USING (key)
		ORDER BY position`, keys)
	flags, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (flag Flag, err error) {
		err = row.Scan(&flag.Key, &flag.AllowedRegions, &flag.AllowedLanguages)
		flag.Support = s.supportByKey[flag.Key]
		return flag, err
	})
	if err != nil {
		return nil, fmt.Errorf("read flags: %w", err)
	}
	return flags, nil
}

func validateKey(key string) error {
	if !slices.Contains(Keys, key) {
		return fmt.Errorf("unknown flag %q, expected one of: %s", key, strings.Join(Keys, ", "))
	}
	return nil
}

func normalizeList(values []string, normalize func(string) (string, error)) ([]string, error) {
	normalized := slices.Clone(values)
	for index, value := range values {
		if normalized[index] = strings.TrimSpace(value); normalized[index] == Wildcard {
			continue
		}
		var err error
		if normalized[index], err = normalize(normalized[index]); err != nil {
			return nil, err
		}
	}
	return normalized, nil
}

func normalizeRegion(code string) (string, error) {
	region, err := language.ParseRegion(code)
	if err != nil {
		return "", fmt.Errorf("region %q is not an ISO 3166-1 code such as US", code)
	}
	return region.Canonicalize().String(), nil
}

func normalizeLanguage(code string) (string, error) {
	tag, err := language.Raw.Parse(code)
	if err != nil {
		return "", fmt.Errorf("language %q is not a BCP 47 tag such as en or pt-BR", code)
	}
	return tag.String(), nil
}
