import { useTranslation } from 'react-i18next';
import { buildSearchString, type RankedCounter } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLanguage } from '../../../i18n';

/** Returns the section action that copies a game search for `counters`, if there are any. */
export function useCopySearch(counters: readonly RankedCounter[] = []) {
  const { t } = useTranslation('raids');
  const catalog = useCatalog();
  const language = useLanguage();
  const copyText = useCopyText();
  if (counters.length === 0) {
    return undefined;
  }
  return {
    label: t('search.copy'),
    onPress: () => copyText(buildSearchString(catalog, counters, language), t('search.copied')),
  };
}
