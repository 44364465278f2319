package: model
output: internal/model/model.gen.go
generate: { models: true }
output-options: { name-normalizer: ToCamelCaseWithInitialisms, skip-prune: true }
compatibility: { always-prefix-enum-values: true }
