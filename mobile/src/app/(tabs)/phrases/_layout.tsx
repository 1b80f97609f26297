export { PhrasesLayout as default } from '../../../modules/phrases/ui/PhrasesLayout';

export const unstable_settings = { anchor: 'index' };
