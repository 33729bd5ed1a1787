export { RootRoute as default } from '@/routes/root/route';
