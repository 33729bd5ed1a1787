export { SearchRoute as default } from '@/routes/search/route';
