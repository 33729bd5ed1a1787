export { AlbumRoute as default } from '@/routes/search/album/route';
