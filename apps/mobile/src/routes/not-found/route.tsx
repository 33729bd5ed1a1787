import { Redirect } from 'expo-router';
import { useStartPath } from '@/hooks/use-go-back';

export function NotFoundRoute() {
  return <Redirect href={useStartPath()} />;
}
