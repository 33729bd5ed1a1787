export { AllMatchesRoute as default } from '@/routes/search/all-matches/route';
