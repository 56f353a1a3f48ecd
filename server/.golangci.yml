version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - nilerr
    - noctx
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        shipped-code:
          files: ['!$test', '!**/internal/test*/**']
          deny:
            - pkg: chevet.fr/server/internal/test
              desc: only tests may import the test support packages
    # Each rule names an unsafe default of a library.
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save falls back to an upsert that can take over another nurse's row
        - pattern: ^gorm\.DB\.AutoMigrate$
          msg: add a file to migrations/
        - pattern: ^gorm\.DB\.Debug$
          msg: it logs SQL with its values, which hold patient data
        - pattern: ^logger\.Default$
          msg: it logs SQL with its values, which hold patient data
        - pattern: ^gorm\.(DeletedAt|Model)$
          msg: GORM's soft deletion hides rows from pulls and invoices; use a nullable time
        - pattern: ^gin\.(Default|Logger.*|Recovery.*)$
          msg: it logs query strings and headers
        - pattern: ^(gin\.Engine\.Run.*|http\.ListenAndServe.*)$
          msg: it has no timeouts and does not drain
        - pattern: ^http\.(DefaultClient|Get|Head|Post|PostForm)$
          msg: the default client has no timeout
        - pattern: ^asynq\.TaskID$
          msg: an archived task blocks its id
        - pattern: ^jwt\.(Parse|ParseWithClaims|Parser\.ParseUnverified)$
          msg: use tokens.Signer, which checks the algorithm, audience and expiry
        - pattern: ^(go)?mail\.TLSOpportunistic$
          msg: it falls back to clear text
        - pattern: ^(fmt\.Print.*|log\.(Print|Fatal|Panic).*|print|println)$
          msg: use the app's slog.Logger, which redacts database errors
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt
