export { MoreLayout as default } from '../../../modules/more/ui/MoreLayout';

export const unstable_settings = { anchor: 'index' };
