import { useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { count, formatNumber } from '@/components/wording';
import { totalTracks, usePeople } from '@/hooks/use-people';
import { filterBy } from '@/stores/search';
import { Chip } from './chip';

/** Leaves the end of the chip before in sight, as a sign that there are more. */
const LEAD_IN = 56;

interface Props {
  ownerId: string | undefined;
  /** On an artist's or album's page: how many of its songs this person has, or everyone. */
  countSongs?: (ownerId: string | undefined) => number;
}

/** The filter. Pressing the chosen chip again clears it. */
export function OwnerChips({ ownerId, countSongs }: Props) {
  const people = usePeople();
  const strip = useRef<ScrollViewInstance>(null);
  const [starts, setStarts] = useState<Readonly<Record<string, number>>>({});
  const start = starts[ownerId ?? ''] ?? 0;
  useEffect(() => {
    strip.current?.scrollTo({
      x: Math.max(0, start - LEAD_IN),
      animated: false,
    });
  }, [start]);
  const total = countSongs?.(undefined) ?? totalTracks(people);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pb-1"
    >
      <Chip
        text="Everyone"
        figure={formatNumber(total)}
        label={`Everyone, ${count(total, 'song')}`}
        isOn={ownerId === undefined}
        onPress={() => filterBy(undefined)}
      />
      {people.map(({ deviceId, name, color, trackCount }) => {
        const songs = countSongs?.(deviceId) ?? trackCount;
        const isOn = deviceId === ownerId;
        if (countSongs && songs === 0 && !isOn) return null;
        return (
          <Chip
            key={deviceId}
            text={name}
            figure={formatNumber(songs)}
            label={`Only ${name}, ${count(songs, 'song')}`}
            leading={
              <View className="size-2.5" style={{ backgroundColor: color }} />
            }
            isOn={isOn}
            onPress={() => filterBy(isOn ? undefined : deviceId)}
            onLayout={({ nativeEvent: { layout } }) => {
              // A page that is out of sight has no layout.
              if (layout.width === 0) return;
              setStarts((known) => ({ ...known, [deviceId]: layout.x }));
            }}
          />
        );
      })}
    </ScrollView>
  );
}
