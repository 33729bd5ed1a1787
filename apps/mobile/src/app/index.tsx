export { OpeningRoute as default } from '@/routes/opening/route';
