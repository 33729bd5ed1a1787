export { JoinRoute as default } from '@/routes/join/route';
