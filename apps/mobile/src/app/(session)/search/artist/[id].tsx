export { ArtistRoute as default } from '@/routes/search/artist/route';
