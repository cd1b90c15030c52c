export { calculatorScreens, type CalculatorRoutes } from './routes';
