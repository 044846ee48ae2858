version: '2'

run:
  build-tags: [s3]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - dupl
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - gocyclo
    - gosec
    - intrange
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    gocyclo:
      min-complexity: 15
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # Test code runs programs, reads files and holds passwords of its own.
      - path: (_test\.go|test/|testsupport/)
        linters: [gosec]

formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [stowbook.app]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
