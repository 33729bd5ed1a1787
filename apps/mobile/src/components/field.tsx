import { type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { CONTROL_HEIGHT, RADIUS } from '@/theme/tokens';
import { Text } from './text';

interface Props
  extends Pick<
    TextInputProps,
    | 'autoCapitalize'
    | 'autoComplete'
    | 'autoFocus'
    | 'enterKeyHint'
    | 'inputMode'
    | 'maxLength'
    | 'placeholder'
    | 'secureTextEntry'
  > {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  error?: string | null;
}

export function Field({ label, onSubmit, error, ...input }: Props) {
  return (
    <View className="gap-2">
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        autoCorrect={false}
        onSubmitEditing={onSubmit}
        outlineStyle={{ borderRadius: RADIUS.control }}
        style={{ height: CONTROL_HEIGHT }}
        {...input}
      />
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="primary">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
