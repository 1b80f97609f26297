export { MoreScreen as default } from '../../../modules/more/ui/MoreScreen';
