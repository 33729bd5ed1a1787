import { useState } from 'react';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { NameForm } from '@/components/name-form';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { useProfile } from '@/stores/profile';
import { personColor } from '@/theme/person-color';

export function NameRow() {
  const profile = useProfile((state) => state.profile);
  const [isEditing, setIsEditing] = useState(false);
  if (!profile) return null;

  const { deviceId, displayName } = profile;
  const close = () => setIsEditing(false);
  return (
    <>
      <Row
        title={displayName}
        subtitle="How friends see you"
        leading={
          <Avatar name={displayName} color={personColor(deviceId, [])} />
        }
        actions={
          <IconButton
            icon="pencil"
            label="Edit name"
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {isEditing && (
        <Sheet title="Your name" onClose={close}>
          <NameForm action="Save" autoFocus onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
