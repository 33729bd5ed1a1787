export { routeIncomingLink as redirectSystemPath } from '@/stores/incoming-link';
