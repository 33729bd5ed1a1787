import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useGoBack } from '@/hooks/use-go-back';
import { IconButton } from './icon-button';
import { Page } from './page';
import { Text } from './text';
import { Toasts } from './toasts';

interface Props {
  /** With a title comes a Back button. */
  title?: string;
  children: ReactNode;
  /** The children are a list that scrolls by itself. */
  holdsList?: boolean;
  /** The main action, always in reach. */
  footer?: ReactNode;
}

/** A screen outside the session's tabs. */
export function Screen({ title, children, holdsList, footer }: Props) {
  const goBack = useGoBack();
  return (
    <Page>
      {title ? (
        <View className="flex-row items-center gap-3 px-4 py-3">
          <IconButton
            icon="arrow-left"
            label="Back"
            tone="outlined"
            onPress={goBack}
          />
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
        </View>
      ) : null}
      {holdsList ? (
        <View className="flex-1">{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`grow gap-3 px-4 pb-4 ${title ? '' : 'justify-center'}`}
        >
          {children}
        </ScrollView>
      )}
      <Toasts />
      {footer ? <View className="gap-3 px-4 pt-2 pb-4">{footer}</View> : null}
    </Page>
  );
}
