version: v2
inputs:
  - directory: src/core/transaction
plugins:
  - local: protoc-gen-es
    out: src/core/transaction
    opt: target=ts
