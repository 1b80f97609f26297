export { PageReviewScreen as default } from '../modules/camera/ui/PageReviewScreen';
