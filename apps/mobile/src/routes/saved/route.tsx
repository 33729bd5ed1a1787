import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';
import { BookmarkList } from './components/bookmark-list';
import { FavouriteList } from './components/favourite-list';

const LISTS = ['Favourites', 'Bookmarks'] as const;

interface Props {
  opensOn: (typeof LISTS)[number];
}

/** Both lists share a screen, so that one button in a session's header reaches them. */
function SavedScreen({ opensOn }: Props) {
  const [shown, setShown] = useState(opensOn);
  return (
    <Screen title="Saved" holdsList>
      <View
        role="tablist"
        className="mx-4 mb-3 flex-row rounded-control border border-border bg-surface p-1"
      >
        {LISTS.map((name) => (
          <Pressable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={name === shown}
            onPress={() => setShown(name)}
            className={`min-h-11 flex-1 items-center justify-center rounded-[8px] active:opacity-60 ${name === shown ? 'bg-accent-soft' : ''}`}
          >
            <Text
              variant="control"
              tone={name === shown ? 'accent' : 'muted'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
      {shown === 'Favourites' ? <FavouriteList /> : <BookmarkList />}
    </Screen>
  );
}

export function FavouritesRoute() {
  return <SavedScreen opensOn="Favourites" />;
}

export function BookmarksRoute() {
  return <SavedScreen opensOn="Bookmarks" />;
}
