package: api
output: api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
