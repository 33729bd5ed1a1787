export { MusicRoute as default } from '@/routes/music/route';
