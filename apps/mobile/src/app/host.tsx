export { HostRoute as default } from '@/routes/host/route';
