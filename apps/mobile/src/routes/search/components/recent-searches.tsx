import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { setQuery } from '@/stores/search';
import { Chip } from './chip';

interface Props {
  queries: readonly string[];
}

export function RecentSearches({ queries }: Props) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {queries.map((query) => (
        <Chip
          key={query}
          text={query}
          label={`Search again: ${query}`}
          leading={<Icon name="history" color="muted" size={18} />}
          onPress={() => setQuery(query)}
        />
      ))}
    </View>
  );
}
