import { useNameForm } from '@/hooks/use-name-form';
import { Button } from './button';
import { Field } from './field';

interface Props {
  action: string;
  autoFocus?: boolean;
  onSaved?: () => void;
}

export function NameForm({ action, autoFocus, onSaved }: Props) {
  const form = useNameForm(onSaved);
  return (
    <>
      <Field
        label="Display name"
        placeholder="What friends call you"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
        value={form.name}
        error={form.error}
        onChangeText={form.type}
        onSubmit={form.submit}
      />
      <Button tone="primary" label={action} onPress={form.submit} />
    </>
  );
}
