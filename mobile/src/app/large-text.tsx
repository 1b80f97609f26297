export { LargeTextScreen as default } from '../modules/large-text/ui/LargeTextScreen';
