import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  /** A word about a passing state. It shares the subtitle's line, so the row keeps its height. */
  status?: string;
  /** More lines, under the subtitle. */
  children?: ReactNode;
  /** Artwork or an avatar. */
  leading?: ReactNode;
  /** Shown beside the text, and part of what is pressed. */
  accessory?: ReactNode;
  /** Controls of their own. */
  actions?: ReactNode;
  onPress?: () => void;
}

/** A song, a person or a session in a list. */
export function Row({
  title,
  subtitle,
  status,
  children,
  leading,
  accessory,
  actions,
  onPress,
}: Props) {
  const layout = 'min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pr-1 pl-3';
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        {subtitle || status ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {status ? (
              <Text variant="small" tone="warning">
                {status} ·{' '}
              </Text>
            ) : null}
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {accessory}
    </>
  );

  return (
    <View className="flex-row items-center gap-1 rounded-card border border-border bg-card pr-2">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={`${layout} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {actions}
    </View>
  );
}
