export const deviceDate = {
  title: 'Check the date',
  message: 'Nothing is recorded until the date is corrected or confirmed. Your data is safe.',
  phoneDate: 'This phone’s date',
  references: {
    lastUse: 'Last used on',
    host: 'The main device’s date',
    server: 'The date on the internet',
    build: 'This version came out on',
  },
  ifWrong: 'If the date is wrong',
  androidSteps:
    'Open the phone’s settings, then Date and time. Turn on automatic time or set today’s date, and come back.',
  iosSteps: 'Open Settings, General, then Date & Time. Turn on Set Automatically, and come back.',
  ifCorrect: 'If it is right, as after a holiday',
  confirmers: {
    anyUser: 'Confirm it with your PIN and carry on.',
    owner: 'The owner confirms it with their PIN. Syncing with a device that has the same date confirms it too.',
  },
  openSettings: 'Open date settings',
  checkAgain: 'Check again',
  isCorrect: 'The date is right',
  back: 'Back',
  question: 'Is today {{today, ltr}}?',
  confirm: 'Confirm the date',
};
