export const review = {
  title: 'Needs review',
  hint: 'What happened while devices were apart',
  emptyTitle: 'Nothing needs review',
  emptyMessage:
    'Every sale is kept, even when two devices sell the last piece. What then needs correcting appears here.',
  details: 'Details',
  openNumber: 'Open {{number, ltr}}',
  openDocument: 'Open the document',
  documentWithTotal: '{{name}} ({{total}})',
  dismissal: {
    action: 'I have reviewed it',
    message: 'It leaves this list on every device, and the figures stay as they are.',
    confirm: 'Leave it as it is',
  },
  closedPeriod: {
    title: 'A document for a closed period',
    message:
      '{{name}} is dated {{date}} and arrived after that period was closed. It is counted there, so check the reports that you filed.',
  },
  deadLetter: {
    title: 'A record that could not be read',
    numberedTitle: '{{number, ltr}} could not be read',
    message:
      'Received: {{time}}. It is kept, but is not in the books on this device. Update the app, and it is read again.',
  },
  duplicateBarcode: {
    title: 'Two items with one barcode',
    message: '{{itemName}} has the same barcode as {{otherItemName}}.',
    action: 'Change the barcode',
  },
  misdatedDocuments: {
    title: 'Documents with a wrong date',
    message:
      'Device {{deviceCode, ltr}} had a wrong date. Documents affected: {{documentCount}}, the last dated {{wrongDate, ltr}}. Stock and reports can be wrong until you correct them.',
    action: 'Correct the date',
    trueDate: 'The day they were really entered',
    effect:
      'Each is replaced by a copy with this date and a new number. Recurring expenses and revaluations are voided instead, and a recurring expense posts again when it falls due.',
    submit: 'Move them to this day',
  },
  mismatchedDecimals: {
    title: 'Amounts with the wrong decimals',
    message:
      'Before it synced, device {{deviceCode, ltr}} entered {{currency, ltr}} amounts with other decimals, so {{entered}} now reads as {{current}}. Void those invoices and vouchers, enter them again, and check the credit limits.',
    action: 'Open the invoices',
  },
  misorderedCount: {
    title: 'A count that may be wrong',
    message:
      'A wrong clock mixed up the order of the count of {{businessDate, ltr}} and another device’s documents. Items affected: {{itemCount}}, such as {{itemName}}.',
    action: 'Count them again',
  },
  countedTransfer: {
    title: 'Goods that may be in stock twice',
    message:
      'A count found a surplus, and another device then received the same items with {{number, ltr}}. Items affected: {{itemCount}}, such as {{itemName}}.',
    action: 'Count them again',
  },
  transitLoss: {
    title: 'A transfer arrived short',
    message:
      'The branch received less than was sent, which is a loss of {{loss}}. If it was miscounted, correct the receipt or the transfer.',
  },
  negativeBatch: {
    title: 'More went out than was in stock',
    message: '{{itemName}}: {{warehouse}} now has {{quantity}}.',
    lotMessage: '{{itemName}}, lot {{lotNumber, ltr}}: {{warehouse}} now has {{quantity}}.',
    action: 'Count the stock',
  },
  repair: {
    reason: 'Repaired from Needs review',
    effects: 'What changes',
    voidedNames: 'It voids: {{names}}',
    voidedCount: 'Documents that it voids: {{total}}',
    confirm: 'Apply the repair',
    done: 'Repaired',
    alreadyDone: 'It was already repaired',
    refused: 'It cannot be repaired yet',
  },
  conflictingCopy: {
    title: 'Recorded differently on two devices',
    chequeTitle: 'A cheque with two outcomes',
    message: '{{counted}} counts. {{dropped}}, which {{userName}} recorded on another device, does not.',
    action: 'Count {{number, ltr}} instead',
    hint: 'If the one that counts now is right, choose “Details”, then “I have reviewed it”.',
  },
  creditLimit: {
    title: 'A customer is over their credit limit',
    message: '{{partyName}} owes {{debt}} and the limit is {{creditLimit}}. Each device saw only its own sales.',
    action: 'Open their account',
    editLimit: 'Change the limit',
  },
  droppedPayment: {
    title: 'A payment that is not counted',
    message: '{{payment}}, by {{userName}}, is not in the books, because another device recorded similar work first.',
    action: 'Count the payment',
    hint: 'Count it if the money really moved. If it is the same payment entered twice, choose “Details”, then “I have reviewed it”.',
  },
  excessPayment: {
    title: 'An overpaid invoice',
    voidedTitle: 'An invoice both voided and paid',
    message: '{{number, ltr}} was overpaid by {{amount}}. That stays as credit until it is refunded.',
    voidedMessage:
      '{{number, ltr}} is voided, and {{amount}} was paid for it. That stays as credit until it is refunded.',
    action: 'Refund it or void a payment',
  },
  excessReturn: {
    title: 'An invoice returned twice',
    message: 'More was returned than {{number, ltr}} contains. The last return is {{lastReturn}}, by {{userName}}.',
    action: 'Void the last return',
    hint: 'If some of its goods did come back, make a new return for those afterwards.',
  },
  outdatedCashCount: {
    title: 'A drawer counted before a change arrived',
    belowMessage:
      '{{userName}} counted {{accountName}} on {{date}}, and another device changed its earlier cash. The books are now {{amount}} below the drawer.',
    aboveMessage:
      '{{userName}} counted {{accountName}} on {{date}}, and another device changed its earlier cash. The books are now {{amount}} above the drawer.',
    action: 'Follow the count',
    hint: 'The books return to what was counted, and the count’s shortage or surplus changes instead. If the money reached the drawer only after the count, choose “Details”, then “I have reviewed it”.',
  },
  outdatedSource: {
    voidedMessage:
      '{{voidUserName}} voided {{source}}, while on another device {{userName}} recorded {{dependents}} for it.',
    correctedMessage:
      '{{voidUserName}} corrected {{source}}, while on another device {{userName}} recorded {{dependents}} for it as it was.',
    droppedMessage: '{{source}} does not count, but {{userName}} recorded {{dependents}} for it.',
    return: {
      voided: {
        title: 'An invoice both voided and returned',
        action: 'Void the return',
        hint: 'The goods and the money are now taken back twice. If the return’s money was really paid, the void was the mistake: open the invoice from “Details” and issue it again instead.',
      },
      corrected: {
        title: 'An invoice both corrected and returned',
        action: 'Void the return',
        hint: 'The return no longer fits the invoice. If the goods did come back, return them again from the corrected invoice afterwards.',
      },
    },
    other: {
      voided: {
        title: 'A step of a document that no longer counts',
        action: 'Void the step',
        hint: 'If the step really happened, such as a cheque that cleared, first open the voided document from “Details” and issue it again.',
      },
      corrected: {
        title: 'A step of a document that was corrected',
        action: 'Follow the correction',
        hint: 'A cheque’s deposit, clearance or bounce is recorded again for the corrected cheque. Enter any other step again yourself.',
      },
    },
  },
  overruledCorrection: {
    title: 'Corrected differently on two devices',
    message: '{{document}} was changed on two devices. What counts: {{counted}}. What does not: {{overruled}}.',
    void: 'its void',
    action: 'Use the other correction',
    voidAction: 'Use the void',
    hint: 'If what counts now is right, choose “Details”, then “I have reviewed it”.',
  },
  repeatedReconciliation: {
    title: 'A bank account reconciled on two devices',
    message: '{{counted}} counts. {{dropped}} has another statement balance, and does not.',
    adjustmentMessage:
      '{{counted}} counts and {{dropped}} does not, but the difference that it posted is still in the books.',
    action: 'Keep the earlier one',
    hint: 'If the later one had the right or a newer statement, reconcile the account again afterwards.',
  },
  repeatedEntry: {
    titledMessage: 'For {{title}}, two documents exist. {{message}}',
    one: {
      title: 'Entered on two devices',
      message:
        '{{originalUserName}} entered {{original}}, and on another device {{userName}} entered {{repeat}}. Both count.',
      action: 'Void the later one',
      hint: 'If they really are two, choose “Details”, then “I have reviewed it”.',
    },
    quote: {
      title: 'One quote sold twice',
      message:
        '{{originalUserName}} made {{original}} from it, and on another device {{userName}} made {{repeat}}. Both count.',
      action: 'Void the later sale',
      hint: 'If the customer paid twice, open the later sale from “Details” and void it there, to record the refund.',
    },
    many: {
      title: 'Opening figures entered twice',
      message:
        '{{userName}} entered again what another device had, as when one file is imported on both. Repeated documents: {{total}}, such as {{repeat}}.',
      action: 'Void the repeats',
      hint: 'What was entered first stays, and so does anything that only the second device entered.',
    },
  },
};
