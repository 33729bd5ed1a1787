export { FavouritesRoute as default } from '@/routes/saved/route';
