export type UsersErrorCode = 'userNameTaken' | 'lastOwner' | 'currentPinRequired' | 'ownerPermissionsFixed';
