export type ProfilesErrorCode = 'invalidLogo';
