import { useFocusEffect } from 'expo-router';
import { View } from 'react-native';
import { SearchField } from '@/components/search-field';
import {
  rememberQuery,
  setQuery,
  useSearch,
  visitLibrary,
} from '@/stores/search';
import { ArrivingNote } from './components/arriving-note';
import { Layer } from './components/layer';
import { Libraries } from './components/libraries';
import { OwnerChips } from './components/owner-chips';
import { Results } from './components/results';

/** A browser would move the focus to a pressed button, and so put the keyboard away. */
const KEEPS_KEYBOARD = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};

function endVisit() {
  visitLibrary(undefined);
}

export function SearchRoute() {
  const query = useSearch((state) => state.query);
  const ownerId = useSearch((state) => state.ownerId);
  const searched = useSearch((state) => state.searched);
  const isSearching = query.trim() !== '';
  useFocusEffect(endVisit);

  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField
          label="Search everyone’s music"
          placeholder="Song, artist or album"
          value={query}
          onChangeText={setQuery}
          onSubmit={rememberQuery}
        />
      </View>
      <View className="flex-1" {...KEEPS_KEYBOARD}>
        <OwnerChips ownerId={ownerId} />
        <ArrivingNote ownerId={ownerId} />
        <View className="flex-1">
          <Layer isShown={!isSearching}>
            <Libraries ownerId={ownerId} />
          </Layer>
          <Layer isShown={isSearching}>
            {searched ? <Results query={searched} ownerId={ownerId} /> : null}
          </Layer>
        </View>
      </View>
    </View>
  );
}
