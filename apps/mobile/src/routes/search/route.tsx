import { LIMITS } from '@group-music/protocol';
import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Field } from '@/components/field';
import { List } from '@/components/list';
import { useSongFilter } from '@/hooks/use-song-filter';
import { SongRow } from './components/song-row';

export function SearchRoute() {
  const router = useRouter();
  const { query, setQuery, songs, hasSongs } = useSongFilter();
  return (
    <View className="flex-1">
      <View className="px-4 pb-3">
        <Field
          label="Search everyone’s music"
          hidesLabel
          placeholder="Song, artist or album"
          inputMode="search"
          enterKeyHint="search"
          maxLength={LIMITS.queryLength}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List
        data={songs}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => <SongRow track={item} />}
        ListEmptyComponent={
          hasSongs ? (
            <EmptyState
              icon="magnify"
              message="Nobody here has that. Try fewer words."
            />
          ) : (
            <EmptyState icon="music-off" message="Nobody shares any songs yet.">
              <Button
                tone="primary"
                label="Add your music"
                onPress={() => router.push('/music')}
              />
            </EmptyState>
          )
        }
      />
    </View>
  );
}
