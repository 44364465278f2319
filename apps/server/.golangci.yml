version: '2'
run:
  build-tags: [faults]
linters:
  default: standard
  enable:
    - bidichk
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - godox
    - gosec
    - intrange
    - makezero
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - predeclared
    - revive
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/sankalp/**', '**/internal/**', '!$test', '!**/{jobs,postgres}test/**']
          deny:
            - { pkg: sankalp.org/server/dev, desc: production code must build without dev/ }
            - { pkg: sankalp.org/server/internal/postgres/postgrestest, desc: for tests only }
            - { pkg: github.com/alicebob/miniredis, desc: for dev/ and tests only }
            - { pkg: net/http/httptest, desc: for dev/ and tests only }
        domain:
          files:
            - '**/internal/{account,certificate,child,classroom,content,contest,progress}/**'
            - '!$test'
          deny:
            - { pkg: net/http, desc: HTTP belongs in internal/httpapi }
            - { pkg: sankalp.org/server/internal/httpapi, desc: handlers call the domain packages }
            - { pkg: sankalp.org/server/internal/postgres, desc: use the package's Store interface }
        sql:
          files: ['**/internal/**', '!**/internal/postgres/**', '!$test']
          deny:
            - { pkg: database/sql, desc: SQL belongs in internal/postgres }
            - { pkg: github.com/jackc, desc: SQL belongs in internal/postgres }
        jobs:
          files: [$all, '!**/internal/jobs/**']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: declare a jobs.Job instead }
            - { pkg: github.com/robfig/cron, desc: declare a jobs.Job instead }
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # These methods implement interfaces, which document them.
      - path: ^(internal/(httpapi|postgres)|dev/memory)/
        linters: [revive]
        text: 'exported method'
      # Tests and development tools run on loopback, with fixed secrets and their own files.
      - path: (_test\.go$|^dev/)
        linters: [gosec]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [sankalp.org/server]
