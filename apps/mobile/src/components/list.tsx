import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

/** The last row scrolls clear of the tab bar. */
export const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 48 };

function Gap() {
  return <View className="h-2" />;
}

/** A list of rows, as long as a library. It recycles them, so a row keeps no state of its own. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      contentContainerStyle={LIST_PADDING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
