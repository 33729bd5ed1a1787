import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS } from '@/theme/tokens';
import { Icon } from './icon';
import { Text } from './text';

/** Far enough that a scroll or a sloppy tap removes nothing. */
const SWIPE_DISTANCE = 96;

interface Props {
  onRemove: () => void;
  children: ReactNode;
}

/** A swipe is a shortcut, so give the row a button for the same. Key it in a list that recycles rows. */
export function SwipeToRemove({ onRemove, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_DISTANCE}
      containerStyle={{ borderRadius: RADIUS.card }}
      renderRightActions={renderUnderside}
      onSwipeableWillOpen={onRemove}
      // The row is still here if removing it failed.
      onSwipeableOpen={() => swipeable.current?.close()}
    >
      {children}
    </Swipeable>
  );
}

function renderUnderside() {
  return (
    <View
      aria-hidden
      className="m-px flex-1 flex-row items-center justify-end gap-2 rounded-card bg-primary px-4"
    >
      <Icon name="trash-can-outline" color="ink" />
      <Text variant="control" tone="ink">
        Remove
      </Text>
    </View>
  );
}
