version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - misspell
    - nilerr
    - noctx
    - revive
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [comments, std-error-handling]
    rules:
      # Tests and word lists contain misspellings and other languages on purpose.
      - path: _test\.go
        linters: [misspell, noctx]
  settings:
    errcheck:
      exclude-functions:
        - (github.com/jackc/pgx/v5.Tx).Rollback
    misspell:
      mode: restricted

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [querent]
