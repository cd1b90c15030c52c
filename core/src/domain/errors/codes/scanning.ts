export type ScanningErrorCode =
  'invalidScalePrefix' | 'scaleLayoutTooLong' | 'scaleLabelWithoutQuantity' | 'scannedItemInactive';
