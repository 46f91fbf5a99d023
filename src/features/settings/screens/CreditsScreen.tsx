import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  Sheet,
  StackHeader,
  Text,
} from '../../../components/ui';
import licenses from '../licenses.generated.json';

const DATA_SOURCES = [
  { name: 'alexelgt/game_masters, pogo-masterfile-types', role: 'catalog' },
  { name: 'WatWowMap/pogo-translations, sindresorhus/pokemon', role: 'names' },
  { name: 'PvPoke', role: 'releases' },
  { name: 'DialgaDex, GamePress, PoGOBase.jl', role: 'formulas' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  // The license stays set while the sheet slides out.
  const [shownLicense, setShownLicense] = useState(licenses[0]!);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showLicense(license: typeof shownLicense) {
    setShownLicense(license);
    setIsSheetOpen(true);
  }

  return (
    <Screen header={<StackHeader title={t('credits.title')} />}>
      <ScreenScrollView>
        <Section title={t('credits.data')}>
          <Text variant="secondary" color="secondary">
            {t('credits.owners')}
          </Text>
          <RowGroup>
            {DATA_SOURCES.map(({ name, role }) => (
              <ListRow key={role} title={t(`credits.roles.${role}`)} subtitle={name} />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('credits.software')}>
          <RowGroup>
            {licenses.map(license => (
              <ListRow
                key={license.name}
                title={license.name}
                subtitle={license.identifier}
                onPress={license.text === '' ? undefined : () => showLicense(license)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
      <Sheet isOpen={isSheetOpen} title={shownLicense.name} onClose={() => setIsSheetOpen(false)}>
        <Text variant="secondary" color="secondary">
          {shownLicense.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
