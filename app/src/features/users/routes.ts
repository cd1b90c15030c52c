import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type UsersRoutes = Record<never, never>;

export const usersScreens: ScreenDefinitions<UsersRoutes> = {};
