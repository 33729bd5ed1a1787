import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { List } from '@/components/list';
import { SwipeToRemove } from '@/components/swipe-to-remove';
import { Text } from '@/components/text';
import type { Saved, SavedList } from '@/stores/saved-list';

interface Props<Entry> {
  list: SavedList<Entry>;
  saved: Saved<Entry>;
  empty: ReactElement;
  /** Shown above the rows. */
  hint?: string;
  renderRow: (entry: Entry) => ReactElement;
}

/** A list that cannot be read says so, and never passes for an empty one. */
export function SavedEntries<Entry>(props: Props<Entry>) {
  const { list, saved, empty, hint, renderRow } = props;
  if (saved.problem) {
    return (
      <View className="px-4">
        <Banner icon="alert" message={saved.problem}>
          <View className="gap-3">
            <Text variant="small">
              If you start a new list, the old one stays on this device.
            </Text>
            <Button label="Try again" onPress={list.load} />
            <Button label="Start a new list" onPress={list.startAfresh} />
          </View>
        </Banner>
      </View>
    );
  }
  if (!saved.entries) return null;

  return (
    <List
      data={saved.entries}
      keyExtractor={list.keyOf}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        hint && saved.entries.length > 0 ? (
          <Text variant="small" tone="muted" className="pb-3">
            {hint}
          </Text>
        ) : null
      }
      renderItem={({ item }) => (
        <SwipeToRemove
          key={list.keyOf(item)}
          onRemove={() => list.remove(item)}
        >
          {renderRow(item)}
        </SwipeToRemove>
      )}
    />
  );
}
