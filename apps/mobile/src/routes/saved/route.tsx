import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { BookmarkList } from './components/bookmark-list';
import { FavouriteList } from './components/favourite-list';

const FAVOURITES = { title: 'Favourites' };
const BOOKMARKS = { title: 'Bookmarks' };

interface Props {
  opensOn: { title: string };
}

/** Both lists share a screen, so that one button in a session's header reaches them. */
function SavedScreen({ opensOn }: Props) {
  const [shown, setShown] = useState(opensOn);
  return (
    <Screen title="Saved" holdsList>
      <View className="flex-row px-4 pb-3">
        <Segments
          label="Saved lists"
          choices={[FAVOURITES, BOOKMARKS]}
          chosen={shown}
          onChoose={setShown}
        />
      </View>
      {shown === FAVOURITES ? <FavouriteList /> : <BookmarkList />}
    </Screen>
  );
}

export function FavouritesRoute() {
  return <SavedScreen opensOn={FAVOURITES} />;
}

export function BookmarksRoute() {
  return <SavedScreen opensOn={BOOKMARKS} />;
}
