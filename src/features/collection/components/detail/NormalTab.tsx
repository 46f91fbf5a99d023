import { useTranslation } from 'react-i18next';
import type { Creature } from '../../../../../domain/src';
import { useCatalog, useGameNames } from '../../../../catalog';
import { Row, Section, Text } from '../../../../components/ui';
import { useFormat } from '../../../../i18n';
import { CreatureBadges } from '../CreatureBadges';
import { Appraisal } from './Appraisal';
import { CreatureNotices } from './CreatureNotices';
import { CreatureSummary } from './CreatureSummary';
import { LeagueSections } from './LeagueSections';
import { MovesSection } from './MovesSection';
import { StatusSection } from './StatusSection';

export function NormalTab({ creature, onEdit }: { creature: Creature; onEdit(): void }) {
  const { t } = useTranslation('collection');
  const { formatIsoDate } = useFormat();
  const speciesName = useGameNames().getSpeciesName(creature);
  const species = useCatalog().findSpecies(creature);
  const { nickname, caughtDate, status, isBuddy } = creature;
  const caption = [
    nickname && speciesName,
    caughtDate && t('detail.caught', { date: formatIsoDate(caughtDate) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Section>
        <CreatureSummary species={creature} stats={creature} />
        {(caption !== '' || status.length > 0 || isBuddy) && (
          <Row wrap>
            <CreatureBadges creature={creature} />
            <Text variant="secondary" color="secondary">
              {caption}
            </Text>
          </Row>
        )}
        <CreatureNotices creature={creature} onEdit={onEdit} />
        <Appraisal creature={creature} />
      </Section>
      {species && <LeagueSections creature={creature} />}
      <StatusSection creature={creature} species={species} />
      <MovesSection creature={creature} />
    </>
  );
}
