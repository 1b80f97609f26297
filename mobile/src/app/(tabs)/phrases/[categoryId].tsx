export { CategoryScreen as default } from '../../../modules/phrases/ui/CategoryScreen';
