import { Pressable, View } from 'react-native';
import { Text } from '@/components/text';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';
import { SHELVES, type Shelf } from './shelves';

interface Props {
  chosen: Shelf;
  onChoose: (shelf: Shelf) => void;
}

export function ShelfSwitch({ chosen, onChoose }: Props) {
  return (
    <View
      role="tablist"
      aria-label="Browse by"
      className="flex-1 flex-row overflow-hidden rounded-control border border-border bg-surface"
    >
      {SHELVES.map((shelf) => (
        <Pressable
          key={shelf.title}
          role="tab"
          aria-selected={shelf === chosen}
          onPress={() => onChoose(shelf)}
          className={`h-11 flex-1 items-center justify-center active:opacity-60 ${shelf === chosen ? 'bg-accent-soft' : ''}`}
        >
          <Text
            variant="control"
            tone={shelf === chosen ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {shelf.title}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
