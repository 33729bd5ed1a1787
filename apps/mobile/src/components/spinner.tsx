import { ActivityIndicator } from 'react-native-paper';

interface Props {
  label: string;
}

export function Spinner({ label }: Props) {
  return <ActivityIndicator aria-label={label} size={18} />;
}
