export { BookmarksRoute as default } from '@/routes/saved/route';
