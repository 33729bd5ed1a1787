export { SessionRoute as default } from '@/routes/session/route';
