export { common } from './common';
export { languages } from './languages';
export { partsOfSpeech } from './partsOfSpeech';
export { result } from './result';
export { shell } from './shell';
export { titles } from './titles';
export { translate } from './translate';
