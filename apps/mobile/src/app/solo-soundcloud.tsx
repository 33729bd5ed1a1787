export { SoloSoundCloudRoute as default } from '@/routes/soundcloud/route';
