import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../../../catalog';
import { Button, Column, Notice, Row, Section, Text } from '../../../../components/ui';
import type { CreatureFormState } from '../../hooks/useCreatureForm';
import { type DerivableField, findExpectedCp, needsValueCheck } from '../../utils/deriveStats';
import { parseFormValues } from '../../utils/formValues';
import { IV_FIELDS } from '../../utils/ivFields';
import { IvField, LevelField, NumberField } from '../fields';

function DerivableInput({ field, form }: { field: DerivableField; form: CreatureFormState }) {
  const { t } = useTranslation('collection');
  const { input, meta } = useField<string>(field);
  // The first digit of a valid number is out of range, so the error waits until typing ends.
  const isErrorVisible = !meta.active || form.hasSubmitFailed;
  const props = {
    value: form.values[field],
    error: isErrorVisible ? form.errorTexts[field] : undefined,
    hint: form.isDerived(field) ? t('form.derived') : undefined,
    onChange: (text: string) => form.changeValues({ [field]: text }),
    onFocus: input.onFocus,
    onBlur: input.onBlur,
  };
  return field === 'level' ? <LevelField {...props} /> : <NumberField {...props} field={field} />;
}

function MismatchNotice({ form }: { form: CreatureFormState }) {
  const { t } = useTranslation('collection');
  const species = useCatalog().findSpecies(form.values);
  const values = parseFormValues(form.values);
  if (!species || !needsValueCheck(species, values)) {
    return null;
  }
  const cp = findExpectedCp(species, values);
  return (
    <>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('checkValues')}
        detail={t('form.mismatch')}
      />
      {cp !== null && (
        <Button
          variant="secondary"
          isCompact
          label={t('form.useCp', { cp })}
          onPress={() => form.changeValues({ cp: String(cp) })}
        />
      )}
    </>
  );
}

export function StatsSection({ form }: { form: CreatureFormState }) {
  const { t } = useTranslation('collection');
  return (
    <Section title={t('form.stats')}>
      <Text variant="secondary" color="secondary">
        {t('form.statsHint')}
      </Text>
      <Column gap="xs">
        {IV_FIELDS.map(field => (
          <IvField
            key={field}
            field={field}
            value={form.values[field]}
            error={form.errorTexts[field]}
            onChange={text => form.changeValues({ [field]: text })}
          />
        ))}
      </Column>
      <Row gap="m" align="flex-start">
        <Column fill>
          <DerivableInput field="cp" form={form} />
        </Column>
        <Column fill>
          <DerivableInput field="hp" form={form} />
        </Column>
      </Row>
      <DerivableInput field="level" form={form} />
      <MismatchNotice form={form} />
    </Section>
  );
}
