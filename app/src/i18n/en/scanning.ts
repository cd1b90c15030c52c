export const scanning = {
  scanBarcode: 'Scan barcode',
  closeCamera: 'Close camera',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
  typeBarcode: 'Type the barcode',
  openSettings: 'Open phone settings',
  camera: {
    denied: 'The camera is not allowed. Type the barcode, or allow the camera in the phone settings.',
    failed: 'The camera is not working. Type the barcode instead.',
  },
};
