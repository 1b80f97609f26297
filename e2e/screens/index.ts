export { settingsStates } from './settingsStates';
export { translateStates } from './translateStates';
