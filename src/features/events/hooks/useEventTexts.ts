import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import { createEventTexts } from '../utils/eventTexts';

export function useEventTexts() {
  const { i18n } = useTranslation();
  const format = useFormat();
  return useMemo(() => createEventTexts(i18n, format), [i18n, format]);
}
