import { SIGN_IN_CODE_LENGTH } from '@ride/core/accounts/accountFields';
import { TextInput, View } from 'react-native';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, useColorScheme } from '../../../ui/theme';
import { radius, sizes } from '../../../ui/tokens';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, below a single transparent input that typing, pasting and autofill all use. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
          <View
            key={digitIndex}
            style={[styles.box, digitIndex === code.length && styles.current, isInvalid && styles.invalid]}
          >
            <Text variant="figure" isTabular>
              {code[digitIndex]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Code"
        value={code}
        // maxLength would cut a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        keyboardAppearance={useColorScheme()}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: sizes.ridingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { position: 'absolute', inset: 0, color: 'transparent' },
}));
