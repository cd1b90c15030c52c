export type PrintingErrorCode =
  | 'bluetoothDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'locationOff'
  | 'printerScanFailed'
  | 'printerNotChosen'
  | 'printerUnreachable'
  | 'printerUnsupported'
  | 'printInterrupted'
  | 'tooManyPdfRows'
  | 'tooManyPdfLabels'
  | 'qrNeedsTaxNumber';
