export type ProfilesErrorCode = 'required';
