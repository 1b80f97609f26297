export { translateStates } from './translateStates';
