export const startup = {
  welcome: 'Set up your shop',
  welcomeMessage: 'It takes a minute, and everything works without internet.',
  businessName: 'Shop name',
  baseCurrency: 'Main currency',
  baseCurrencyHint: 'Reports use this currency. It cannot be changed later.',
  vatRate: 'VAT rate',
  vatRateHint: '0 if you charge none',
  deviceCode: 'Device code',
  deviceCodeHint: 'Starts invoice numbers',
  ownerName: 'Your name',
  pin: 'PIN',
  pinHint: '4 to 6 digits',
  pinConfirmation: 'Repeat the PIN',
  start: 'Start',
  enterPin: 'Enter your PIN',
  enteredDigits: 'Digits entered: {{digitCount}}',
  unlock: 'Unlock',
  rebuild: {
    title: 'Preparing your data for the new version',
    message:
      'This happens once, and can take several minutes in a large shop. Your data is safe: if the app closes, it continues when you open it again.',
  },
  errors: {
    storageFull:
      'The phone is out of storage, so this was not saved. Your earlier data is safe. Delete some videos or apps, then try again.',
    databaseDamaged:
      'The data file on this phone is damaged. Do not uninstall the app: the owner can restore a backup, after closing and reopening the app if needed.',
    invalidDeviceCode: 'Use 1 to 3 English letters.',
    invalidPin: 'Use 4 to 6 digits.',
    pinMismatch: 'The two PINs differ. Type it again.',
    wrongPin: 'Wrong PIN. Try again.',
    pinLockedOut: 'Too many wrong PINs. Try again in {{seconds}} s.',
    shopAlreadySetUp: 'This shop is already set up.',
    databaseTooNew: 'A newer version of the app saved this data. Update the app to open it.',
    databaseKeyMissing:
      'This phone cannot read the key to your data. The data is untouched. Restart the phone, and restore a backup if this message stays.',
  },
};
