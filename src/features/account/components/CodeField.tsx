import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../../domain/src';
import { Column, FieldMessage, Row, Text } from '../../../components/ui';
import { createStyles } from '../../../theme';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);
const MAX_DIGIT_FONT_SCALE = 1.5;

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

/** One input covers the cells, so that autofill, the paste menu and screen readers see one field. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : undefined;

  return (
    <Column gap="s">
      <Text variant="label" color="secondary">
        {t('code.label')}
      </Text>
      <View>
        <Row aria-hidden>
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                error !== undefined && styles.invalidCell,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones, radius, borderWidth }) => ({
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  activeCell: { borderWidth: borderWidth + 1, borderColor: tones.accent.strong },
  invalidCell: { borderColor: tones.danger.strong },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.015, color: colors.inset, fontSize: 1 },
}));
