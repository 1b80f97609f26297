export { FavouritesScreen as default } from '../../../modules/favourites/ui/FavouritesScreen';
