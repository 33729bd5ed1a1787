import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Confirmation } from '@/components/confirmation';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useKeyForm } from '@/hooks/use-key-form';

interface Props {
  /** What was typed outlasts a close, since each part is fetched from another app. */
  isOpen: boolean;
  hasKey: boolean;
  onClose: () => void;
}

export function KeySheet({ isOpen, hasKey, onClose }: Props) {
  const form = useKeyForm(onClose);
  const [asksToForget, setAsksToForget] = useState(false);
  if (!isOpen) return null;

  if (asksToForget) {
    const back = () => setAsksToForget(false);
    return (
      <Sheet title="Forget the key?" onClose={back}>
        <Confirmation
          message="This phone can’t play SoundCloud tracks until you enter a key again. Your bookmarks stay."
          action="Forget key"
          onConfirm={() => {
            form.forget();
            back();
          }}
          onCancel={back}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title="SoundCloud key" onClose={onClose}>
      <Text variant="small" tone="muted">
        The key is tried before it is saved, so be online. It goes to SoundCloud
        and to nobody else.
      </Text>
      <Field
        label="Client id"
        autoCapitalize="none"
        autoComplete="off"
        value={form.typed.clientId}
        error={form.errorOf('clientId')}
        onChangeText={(text) => form.type('clientId', text)}
      />
      <Field
        label="Client secret"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        value={form.typed.clientSecret}
        error={form.errorOf('clientSecret')}
        onChangeText={(text) => form.type('clientSecret', text)}
        onSubmit={form.submit}
      />
      {form.refusal && <Banner icon="alert" message={form.refusal} />}
      <Button
        tone="primary"
        label={hasKey ? 'Replace key' : 'Save key'}
        busy={form.isBusy}
        onPress={form.submit}
      />
      {hasKey && (
        <Button
          tone="danger"
          label="Forget key"
          disabled={form.isBusy}
          onPress={() => setAsksToForget(true)}
        />
      )}
    </Sheet>
  );
}
