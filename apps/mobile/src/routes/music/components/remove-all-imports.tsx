import type { LibraryEntry } from '@group-music/protocol';
import { useState } from 'react';
import { Confirmation } from '@/components/confirmation';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { count } from '@/components/wording';
import { removeImported } from '@/stores/music';

interface Props {
  imported: readonly LibraryEntry[];
}

export function RemoveAllImports({ imported }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  function removeAll() {
    close();
    void removeImported(imported.map((entry) => entry.assetId));
  }

  return (
    <>
      <IconButton
        icon="delete-sweep-outline"
        label="Remove all imported songs"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title="Remove all imports?" onClose={close}>
          <Confirmation
            message={`This takes ${count(imported.length, 'song')} out of Group Music. Your original files are not touched.`}
            action="Remove all"
            onConfirm={removeAll}
            onCancel={close}
          />
        </Sheet>
      )}
    </>
  );
}
