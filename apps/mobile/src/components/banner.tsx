import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  message: string;
  /** An icon button, beside the message. */
  action?: ReactNode;
  /** A button, under the message. */
  children?: ReactNode;
}

/** Something that stays wrong until it is fixed or dismissed. Passing news is a toast. */
export function Banner({ icon, message, action, children }: Props) {
  return (
    <View className="rounded-control border border-border bg-warning-soft">
      <View className="flex-row items-center gap-2.5 pr-1 pl-3">
        <Icon name={icon} color="warning" size={20} />
        <Text
          role="alert"
          aria-live="polite"
          variant="small"
          tone="warning"
          className="flex-1 py-3 pr-2"
        >
          {message}
        </Text>
        {action}
      </View>
      {children ? <View className="px-3 pb-3">{children}</View> : null}
    </View>
  );
}
