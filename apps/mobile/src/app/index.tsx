export { Logo as default } from '@/components/logo';
