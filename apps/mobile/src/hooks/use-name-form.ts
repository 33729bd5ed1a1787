import { useState } from 'react';
import { saveName, useProfile } from '@/stores/profile';

export function useNameForm(onSaved?: () => void) {
  const savedName = useProfile((state) => state.profile?.displayName);
  const [name, setName] = useState(savedName ?? '');
  const [error, setError] = useState<string | null>(null);

  function type(text: string) {
    setName(text);
    setError(null);
  }

  async function submit() {
    const saved = await saveName(name);
    if (saved.ok) onSaved?.();
    else setError(saved.error.message);
  }

  return { name, error, type, submit };
}
