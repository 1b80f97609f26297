export { NotFoundScreen as default } from '../modules/shell/ui/NotFoundScreen';
