import { View } from 'react-native';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { usePreviewWhileFocused } from '@/hooks/use-preview-while-focused';
import { useSoundCloudSearch } from '@/hooks/use-soundcloud-search';
import { KeyCard } from './components/key-card';
import { ResultRow } from './components/result-row';
import { SearchStatus } from './components/search-status';

export function SoundCloudRoute() {
  const { typed, type, search, submit } = useSoundCloudSearch();
  const isFound = search.status === 'found';
  return (
    <View className="flex-1">
      <View className="px-4 pb-3">
        <SearchField
          label="Search SoundCloud"
          placeholder="Search SoundCloud"
          value={typed}
          onChangeText={type}
          onSubmit={submit}
        />
      </View>
      <List
        data={isFound ? search.tracks : []}
        keyExtractor={(track) => track.urn}
        renderItem={({ item }) => <ResultRow track={item} />}
        ListHeaderComponent={<SearchStatus search={search} onRetry={submit} />}
        ListFooterComponent={
          <KeyCard isHidden={isFound || search.status === 'searching'} />
        }
      />
    </View>
  );
}

/** The same outside a session, where a track can be previewed. */
export function SoloSoundCloudRoute() {
  usePreviewWhileFocused();
  return (
    <Screen title="SoundCloud" holdsList>
      <SoundCloudRoute />
    </Screen>
  );
}
