import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GridBackground } from './grid-background';

/** The ground of every screen: the grid, and a column clear of the system's bars and the keyboard. */
export function Page({ children }: PropsWithChildren) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-background">
      <GridBackground />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, whose room is already kept below.
        keyboardVerticalOffset={-bottom}
        className="flex-1"
      >
        <View
          className="w-full max-w-page flex-1 self-center"
          style={{
            paddingTop: top,
            paddingRight: right,
            paddingBottom: bottom,
            paddingLeft: left,
          }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
