packages:
  - apps/*
  - packages/*
# Every binary that we need ships inside its package; onnxruntime-node's script would only add CUDA.
ignoredBuiltDependencies:
  - esbuild
  - onnxruntime-node
  - protobufjs
  - unrs-resolver
