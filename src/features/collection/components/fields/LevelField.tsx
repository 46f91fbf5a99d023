import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CREATURE_LIMITS } from '../../../../../domain/src';
import { IconButton, TextField } from '../../../../components/ui';
import { useFormat } from '../../../../i18n';
import { parseNumberText } from '../../utils/formValues';
import { MAX_NUMBER_TEXT_LENGTH, type NumberFieldProps } from './NumberField';

/** The level of a raid catch, where the stepper starts while the level is unknown. */
const START_LEVEL = 20;

export function LevelField({ onChange, ...props }: NumberFieldProps) {
  const { t } = useTranslation('collection');
  const { formatNumber } = useFormat();
  const { min, max, step } = CREATURE_LIMITS.level;
  const level = parseNumberText(props.value);

  function stepLevel(stepCount: number) {
    const nextLevel = level ? (Math.round(level / step) + stepCount) * step : START_LEVEL;
    onChange(formatNumber(Math.min(max, Math.max(min, nextLevel))));
  }

  return (
    <TextField
      {...props}
      label={t('level')}
      placeholder={t('unknown')}
      inputMode="decimal"
      maxLength={MAX_NUMBER_TEXT_LENGTH}
      selectTextOnFocus
      onChangeText={onChange}
      style={styles.input}
      boxStyle={styles.box}
      leading={
        <IconButton
          icon={Minus}
          size={20}
          color="accent"
          label={t('form.lowerLevel')}
          isDisabled={level === min}
          onPress={() => stepLevel(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          size={20}
          color="accent"
          label={t('form.raiseLevel')}
          isDisabled={level === max}
          onPress={() => stepLevel(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  input: { textAlign: 'center' },
});
