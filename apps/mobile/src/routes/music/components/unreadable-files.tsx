import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { inSentence } from '@/components/wording';
import { useMusic } from '@/stores/music';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

export function UnreadableFiles() {
  const unreadable = useMusic((music) => music.unreadable);
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (unreadable.length === 0) return null;

  return (
    <Card>
      <SectionLabel>{`Could not be read (${unreadable.length})`}</SectionLabel>
      <Text variant="small">
        {unreadable
          .slice(0, shown)
          .map(({ name, cause }) => `${inSentence(name)}: ${cause}`)
          .join('\n')}
      </Text>
      {unreadable.length > shown && (
        <Button
          label="Show more"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}
