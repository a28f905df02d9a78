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
      # Benchmarks listen on a literal loopback address, so there is no lookup to cancel.
      - path: ^benchmark/
        text: net\.Listen
        linters: [noctx]
  settings:
    errcheck:
      exclude-functions:
        - (github.com/jackc/pgx/v5.Tx).Rollback
        # It returns the problem for further checks, and has already failed the test without one.
        - querent/internal/app/apptest.RequireProblem
    misspell:
      mode: restricted

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [querent]
