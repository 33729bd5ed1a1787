import { type Href, useRouter } from 'expo-router';
import { Keyboard } from 'react-native';
import { rememberQuery } from '@/stores/search';

/** Leaves the search box for a page that it led to. */
export function useOpenPage(): (href: Href) => void {
  const router = useRouter();
  return (href) => {
    Keyboard.dismiss();
    rememberQuery();
    // Unlike `push`, this opens the page once however often it is tapped.
    router.navigate(href);
  };
}
