import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  calculateIvPercent,
  type Creature,
  getKnownIvs,
  IV_FIELDS,
} from '../../../../../domain/src';
import { Badge, Column, Row, SectionHeader, Text } from '../../../../components/ui';
import { IV_LABEL_KEYS } from '../../utils/ivLabelKeys';
import { IvBar } from '../IvBar';
import { UNKNOWN_FIGURE } from './CreatureSummary';

/** The widths grow with the text size, so that the three bars stay aligned. */
const LABEL_WIDTH = 60;
const VALUE_WIDTH = 22;

export function Appraisal({ creature }: { creature: Creature }) {
  const { t } = useTranslation('collection');
  const { fontScale } = useWindowDimensions();
  const ivs = getKnownIvs(creature);
  const percent = ivs && calculateIvPercent(ivs);
  const badge = percent !== null && (
    <Badge
      icon={percent === 100 ? Star : undefined}
      tone={percent === 100 ? 'danger' : 'accent'}
      label={t('percent', { percent })}
    />
  );
  return (
    <Column gap="s">
      <SectionHeader title={t('detail.appraisal')} detail={badge} />
      {IV_FIELDS.map(field => (
        <Row key={field} accessible>
          <Text variant="secondary" color="secondary" style={{ minWidth: LABEL_WIDTH * fontScale }}>
            {t(IV_LABEL_KEYS[field])}
          </Text>
          <Column fill>
            <IvBar iv={creature[field]} />
          </Column>
          <Text variant="item" align="right" style={{ minWidth: VALUE_WIDTH * fontScale }}>
            {creature[field] ?? UNKNOWN_FIGURE}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
