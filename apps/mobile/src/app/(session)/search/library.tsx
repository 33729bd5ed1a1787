export { LibraryRoute as default } from '@/routes/search/library/route';
