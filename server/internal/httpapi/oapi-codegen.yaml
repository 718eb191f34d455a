package: httpapi
output: internal/httpapi/server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: fulmara/internal/api
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
