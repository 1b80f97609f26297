export { TranslateScreen as default } from '../../modules/translate/ui/TranslateScreen';
