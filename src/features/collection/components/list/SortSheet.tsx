import { useTranslation } from 'react-i18next';
import { type CollectionSort, SORT_FIELDS, type SortField } from '../../../../../domain/src';
import { Button, OptionList, Sheet, UnderlineTabs } from '../../../../components/ui';
import { useListState, useListStore } from '../../hooks/useListState';

/** The label of each direction, with the field's default direction first. */
const DIRECTIONS = {
  cp: [
    ['descending', 'highest'],
    ['ascending', 'lowest'],
  ],
  ivPercent: [
    ['descending', 'highest'],
    ['ascending', 'lowest'],
  ],
  caughtDate: [
    ['descending', 'newest'],
    ['ascending', 'oldest'],
  ],
  name: [
    ['ascending', 'alphabetical'],
    ['descending', 'reverseAlphabetical'],
  ],
} as const satisfies Record<SortField, [CollectionSort['direction'], string][]>;

export function SortSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation(['collection', 'common']);
  const sort = useListState(state => state.sort);
  const setListState = useListStore().setState;
  return (
    <Sheet
      title={t('sort.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <UnderlineTabs
        options={DIRECTIONS[sort.field].map(([value, key]) => ({ value, label: t(`sort.${key}`) }))}
        value={sort.direction}
        onChange={direction => setListState({ sort: { ...sort, direction } })}
      />
      <OptionList
        options={SORT_FIELDS.map(value => ({ value, label: t(`sort.${value}`) }))}
        selectedValues={[sort.field]}
        onSelect={field => setListState({ sort: { field, direction: DIRECTIONS[field][0][0] } })}
      />
    </Sheet>
  );
}
