import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type IvFieldName, MAX_IV } from '../../../../../domain/src';
import { Column, FieldMessage, InputBox, Row, Text } from '../../../../components/ui';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme';
import { parseNumberText } from '../../utils/formValues';
import { IV_LABEL_KEYS } from '../../utils/ivLabelKeys';
import { IV_THUMB_SIZE, IvBar } from '../IvBar';
import { MAX_NUMBER_TEXT_LENGTH, type NumberFieldProps } from './NumberField';

/** A finger that first moves this far vertically scrolls the form and changes no IV. */
const DRAG_THRESHOLD = 8;

/** A bar to drag or tap, and a numeric input that also serves screen readers. */
export function IvField({
  field,
  error,
  hint,
  onChange,
  ...props
}: NumberFieldProps & { field: IvFieldName }) {
  const { t } = useTranslation('collection');
  const [width, setWidth] = useState(0);
  const stat = t(IV_LABEL_KEYS[field]);
  const iv = parseNumberText(props.value);

  function selectIv({ x }: { x: number }) {
    const fraction = (x - IV_THUMB_SIZE / 2) / (width - IV_THUMB_SIZE);
    const selectedIv = Math.round(Math.min(1, Math.max(0, fraction)) * MAX_IV);
    // A drag reports every frame.
    if (selectedIv !== iv) {
      onChange(String(selectedIv));
    }
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectIv),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectIv),
  );

  return (
    <Column style={error !== undefined && styles.invalidField}>
      <Row gap="m">
        <Column fill>
          <Text variant="label" color="secondary" aria-hidden style={styles.label}>
            {stat}
          </Text>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              testID={`${field}-bar`}
              collapsable={false}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
              style={styles.slider}
            >
              <IvBar iv={iv !== null && iv <= MAX_IV ? iv : null} hasThumb />
            </View>
          </GestureDetector>
        </Column>
        <InputBox
          {...props}
          aria-label={t('form.ivLabel', { stat })}
          placeholder="–"
          inputMode="numeric"
          maxLength={MAX_NUMBER_TEXT_LENGTH}
          selectTextOnFocus
          isInvalid={error !== undefined}
          onChangeText={onChange}
          style={styles.input}
          boxStyle={styles.box}
        />
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  invalidField: { paddingBottom: spacing.s },
  label: { marginBottom: -spacing.s },
  slider: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: IV_THUMB_SIZE / 2,
  },
  box: { width: 60, paddingHorizontal: spacing.xs },
  input: { textAlign: 'center' },
});
