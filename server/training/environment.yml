name: invoice-reader-training
channels: [conda-forge]
dependencies:
  - python=3.12
  - brotli-python
  - fonttools
  - freetype-py
  - numpy
  - onnx=1.21
  - py-opencv=4.13
  - python-bidi
  - pytorch-cpu=2.10
  - uharfbuzz
