export type GuideErrorCode = 'required';
