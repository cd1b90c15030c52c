export type UsersErrorCode = 'required';
