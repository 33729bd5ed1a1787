import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps) {
  return (
    <View
      className={`gap-3 rounded-card border border-border bg-card p-4 ${className}`}
      {...props}
    />
  );
}
