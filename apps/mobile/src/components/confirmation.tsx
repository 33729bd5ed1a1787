import { Button } from './button';
import { Text } from './text';

interface Props {
  /** What will happen. */
  message: string;
  action: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The body of a sheet that asks before something that cannot be undone. `Alert` does nothing in a browser. */
export function Confirmation({ message, action, onConfirm, onCancel }: Props) {
  return (
    <>
      <Text tone="muted" className="pb-1">
        {message}
      </Text>
      <Button tone="danger" label={action} onPress={onConfirm} />
      <Button label="Never mind" onPress={onCancel} />
    </>
  );
}
