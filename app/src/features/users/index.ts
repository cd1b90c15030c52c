export { usersScreens, type UsersRoutes } from './routes';
