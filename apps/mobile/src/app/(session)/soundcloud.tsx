export { SoundCloudRoute as default } from '@/routes/soundcloud/route';
