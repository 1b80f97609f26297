export { PhrasesScreen as default } from '../../../modules/phrases/ui/PhrasesScreen';
