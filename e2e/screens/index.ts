export { cameraStates } from './cameraStates';
export { conversationStates } from './conversationStates';
export { libraryStates } from './libraryStates';
export { settingsStates } from './settingsStates';
export { shellStates } from './shellStates';
export { translateStates } from './translateStates';
