package: contract
output: contract.gen.go
generate:
  models: true
  echo5-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No operation refers to the WebSocket messages or to the rows of a pull.
  skip-prune: true
