export type ChequesErrorCode = 'chequeNumberRepeated' | 'chequeStatusChanged' | 'chequeEventTooEarly' | 'chequeNotDue';
