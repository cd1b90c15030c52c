export const changeFiles = {
  title: 'Branches and vans',
  hint: "Exchange files with a phone away from the shop's Wi-Fi",
  emptyTitle: 'Sell away from the shop',
  emptyMessage:
    'A second branch or a van exchanges its changes with you as an encrypted file, by WhatsApp or any other app. Nothing passes through our server.',
  unknownName: 'The other side',
  lastFile: 'Last file: {{time}}',
  noFile: 'No file has reached this phone yet',
  shortcut: 'Exchange changes with {{name}}',
  add: {
    title: 'Add a branch or van',
    message: 'It sells from a warehouse of its own, and shares your items, customers and users.',
    stock: 'Its stock',
    newWarehouse: 'New warehouse',
    existingWarehouse: 'Existing warehouse',
    name: 'Name of the branch or van',
    warehouse: 'Warehouse',
    submit: 'Add',
  },
  code: {
    title: 'Set up a new phone',
    instructions:
      'Send the file to the new phone. There, choose "Join an existing shop", then "Join with a file", and type this code.',
    label: 'Branch code',
    hint: 'Twenty digits, which the owner sees under "Branches and vans".',
    advice:
      "The code and the file together open all the shop's data. Read the code out, and do not send it in the same chat.",
    send: 'Send the whole shop',
  },
  status: {
    lastReceived: 'Last file received',
    lastSent: 'Last file made here',
    acknowledged: 'They have your changes up to',
    unacknowledged: 'Changes not yet confirmed',
    never: 'Not yet',
    hint: 'Each file has everything that they have not confirmed, so a lost file does no harm. Their next file confirms it.',
  },
  send: { action: 'Send changes', save: 'Save the file to a folder', progress: 'Preparing the file' },
  receive: {
    action: 'Receive a file',
    progress: 'Reading the file',
    stopped: 'Receiving was stopped',
    resumeHint: 'If it stops, choose the same file again. Nothing is entered twice.',
    failed: 'The file was not received',
    chooseAgain: 'Choose a file',
    openWithCode: 'Open with this code',
    nothingNew: 'It had no new documents or edits.',
    conflicts: 'Some records were edited on both sides. The later edit applies, and the owner can restore the other.',
    deadLetters: 'Some records could not be read, and are kept aside. Update the app on both sides.',
  },
  outcomes: {
    stored: { title: 'Changes from {{name}} received', message: 'The file was made on {{time}}.' },
    outdated: { title: 'Nothing new', message: 'This phone already has this file from {{name}}, or a newer one.' },
    replyRequired: {
      title: 'Send your changes first',
      message:
        'This file was made for another phone, or for this one before a restore, so nothing was entered. Send your changes to {{name}}. Their next file will have everything.',
    },
    reviewRequired: {
      title: 'The owner must receive this file',
      message: 'It would undo part of a restore, so the owner must review its changes first.',
    },
  },
  reminder: {
    send: 'You have not sent your changes to {{name}} for a week or more.',
    receive: 'No file has come from {{name}} for a week or more, so its sales and stock here may be out of date.',
  },
  remove: {
    action: 'Stop exchanging',
    title: 'Stop exchanging with {{name}}?',
    message:
      'Its files will be refused, so receive the last one first. Its warehouse and documents stay. Adding it again gives it a new code.',
  },
  join: {
    title: 'Join with a file',
    open: 'Away from the shop? Join with a file',
    instructions:
      'For a branch or a van. The owner adds it under Settings, Sync, "Branches and vans", and sends you a file. Save that file on this phone, then choose it.',
    choose: 'Choose the file',
    chosen: 'File chosen',
    change: 'Tap to choose another file',
    submit: 'Join',
    progress: "Copying the shop's data",
  },
  errors: {
    branchCodeMistyped: 'The code has a wrong or missing digit. It has twenty digits.',
    branchCodeWrong: 'This code does not open this file. Check that both are for the same branch.',
    branchLinkRemoved: 'The owner has stopped exchanging files with this branch.',
    branchWarehouseInUse: 'This warehouse already belongs to the shop or to a branch. Choose another.',
    changeFileAddresseeRevoked:
      'Device {{deviceCode, ltr}} was removed from the shop, so it gets no files. Receive a file from another phone there first, or let the owner set up a new phone.',
    changeFileDamaged: 'The file is damaged. Ask for a new one: it will have everything that this one had.',
    changeFileIncomplete:
      'The file is incomplete, or is not a file of changes. Download it again, or ask for a new one.',
    changeFileNewSender:
      'The file comes from device {{deviceCode, ltr}}, which is new here, and the previous phone of that branch was removed. Accept it only if you know whose phone it is.',
    changeFileOtherBranch: 'This file is for {{name}}. Open it on a phone that sells from there.',
    changeFileOtherBusiness: 'This file belongs to another shop.',
    changeFilePartial:
      'This file has only recent changes. Ask the owner to choose "Set up a new phone" and send the whole shop.',
    changeFileSenderRevoked: 'This file comes from device {{deviceCode, ltr}}, which was removed from the shop.',
    changeFileTooLarge:
      'The file is larger than {{maxMegabytes}} MB, which is the limit. Bring the phone to the shop and sync it over Wi-Fi.',
    changeFileTooNew: 'A newer version of the app made this file. Update the app, then open it again.',
    changeFileUnknown:
      'The file belongs to another shop, is damaged, or is from a branch that this phone does not know. If it is from your branch, the owner can open it with the branch code.',
  },
};
