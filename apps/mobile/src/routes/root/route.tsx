import '@/global.css';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLaunch } from '@/hooks/use-launch';
import { useProfile } from '@/stores/profile';
import { ThemeProvider } from '@/theme/theme-provider';
import { Navigator } from './components/navigator';
import { UnreadableProfile } from './components/unreadable-profile';
import { Welcome } from './components/welcome';

export function RootRoute() {
  const isReady = useLaunch();
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <StatusBar style="auto" />
        {isReady && <ProfileGate />}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

/** The name is asked for in front of the navigator, so a join link on a first launch still arrives. */
function ProfileGate() {
  const { profile, problem } = useProfile();
  if (problem) return <UnreadableProfile problem={problem} />;
  return profile ? <Navigator /> : <Welcome />;
}
