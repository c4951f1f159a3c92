package: httpapi
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
additional-imports:
  - alias: .
    package: klasno/server/internal/api
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  exclude-tags: [raw]
