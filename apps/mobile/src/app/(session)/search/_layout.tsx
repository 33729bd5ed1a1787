export { SearchLayout as default } from '@/routes/search/layout';
