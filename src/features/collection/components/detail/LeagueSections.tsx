import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Creature,
  getSpeciesReference,
  IV_SPREAD_COUNT,
  listLeagueStandings,
} from '../../../../../domain/src';
import { useCatalog, useGameNames } from '../../../../catalog';
import { CreatureTile } from '../../../../components/creature';
import { Column, Row, Section, Text } from '../../../../components/ui';
import { LeagueTiles } from './LeagueTiles';

export function LeagueSections({ creature }: { creature: Creature }) {
  const { t } = useTranslation('collection');
  const catalog = useCatalog();
  const names = useGameNames();
  const [ownStage, ...evolvedStages] = useMemo(
    () => listLeagueStandings(catalog, creature),
    [catalog, creature],
  );

  if (!ownStage) {
    return (
      <Section title={t('leagues.title')}>
        <Text variant="secondary" color="secondary">
          {t('leagues.needsIvs')}
        </Text>
      </Section>
    );
  }
  return (
    <>
      <Section title={t('leagues.title')} detail={t('leagues.total', { total: IV_SPREAD_COUNT })}>
        <LeagueTiles standings={ownStage.standings} />
      </Section>
      {evolvedStages.length > 0 && (
        <Section title={t('leagues.evolvedTitle')}>
          {evolvedStages.map(({ species, standings }) => {
            const reference = getSpeciesReference(species);
            return (
              <Column key={`${species.id}/${species.form}`} gap="s">
                <Row gap="section">
                  <CreatureTile species={reference} size={36} />
                  <Column fill>
                    <Text variant="item">{names.getSpeciesName(reference)}</Text>
                  </Column>
                </Row>
                <LeagueTiles standings={standings} />
              </Column>
            );
          })}
        </Section>
      )}
    </>
  );
}
