import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IV_FIELDS, type IvFieldName } from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { Button, Column, Notice, Row, Section, Text } from '../../../../components/ui';
import type { FormEditor } from '../../hooks/useFormEditor';
import { useFormErrorText, useFormSelector, useFormValue } from '../../hooks/useFormSelector';
import { type DerivableField, findExpectedCp, needsValueCheck } from '../../utils/deriveStats';
import { parseFormValues } from '../../utils/formValues';
import { IvField, LevelField, NumberField } from '../fields';

function IvInput({ field, editor }: { field: IvFieldName; editor: FormEditor }) {
  return (
    <IvField
      field={field}
      value={useFormValue(field)}
      error={useFormErrorText(field)}
      onChange={text => editor.changeValues({ [field]: text })}
    />
  );
}

function DerivableInput({ field, editor }: { field: DerivableField; editor: FormEditor }) {
  const { t } = useTranslation('collection');
  const value = useFormValue(field);
  const errorText = useFormErrorText(field);
  const hasSubmitFailed = useFormSelector(({ submitFailed }) => submitFailed);
  const isEntered = useStore(editor.editsStore, edits => field in edits);
  const [isFocused, setIsFocused] = useState(false);
  const props = {
    value,
    // The first digit of a valid number is out of range, so the error waits until typing ends.
    error: !isFocused || hasSubmitFailed ? errorText : undefined,
    hint: !isEntered && value !== editor.savedValues[field] ? t('form.derived') : undefined,
    onChange: (text: string) => editor.changeValues({ [field]: text }),
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
  return field === 'level' ? <LevelField {...props} /> : <NumberField {...props} field={field} />;
}

function MismatchNotice({ editor }: { editor: FormEditor }) {
  const { t } = useTranslation('collection');
  const catalog = useCatalog();
  // Undefined while the CP fits, and null for a mismatch that has no single expected CP.
  const expectedCp = useFormSelector(({ values: formValues }) => {
    const species = catalog.findSpecies(formValues);
    const values = parseFormValues(formValues);
    return species && needsValueCheck(species, values)
      ? findExpectedCp(species, values)
      : undefined;
  });
  if (expectedCp === undefined) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('checkValues')}
        detail={t('form.mismatch')}
      />
      {expectedCp !== null && (
        <Button
          variant="secondary"
          isCompact
          label={t('form.useCp', { cp: expectedCp })}
          onPress={() => editor.changeValues({ cp: String(expectedCp) })}
        />
      )}
    </>
  );
}

export function StatsSection({ editor }: { editor: FormEditor }) {
  const { t } = useTranslation('collection');
  return (
    <Section title={t('form.stats')}>
      <Text variant="secondary" color="secondary">
        {t('form.statsHint')}
      </Text>
      <Column gap="xs">
        {IV_FIELDS.map(field => (
          <IvInput key={field} field={field} editor={editor} />
        ))}
      </Column>
      <Row gap="m" align="flex-start">
        <Column fill>
          <DerivableInput field="cp" editor={editor} />
        </Column>
        <Column fill>
          <DerivableInput field="hp" editor={editor} />
        </Column>
      </Row>
      <DerivableInput field="level" editor={editor} />
      <MismatchNotice editor={editor} />
    </Section>
  );
}
