import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { AnswerSource } from '../../../api/schema.generated';
import { useAppNavigation } from '../../../navigation/types';

/** Opens a record's screen, or a sheet for a catalog record, which has no screen. */
export function useSourceOpener() {
  const navigation = useAppNavigation();
  // The source stays set while the sheet slides out.
  const [sheet, setSheet] = useState<{ source: AnswerSource; isOpen: boolean }>();

  function openSource(source: AnswerSource): void {
    Keyboard.dismiss();
    switch (source.kind) {
      case 'event':
        return navigation.navigate('EventDetail', { eventId: source.id });
      case 'boss':
        return navigation.navigate('BossDetail', { bossId: source.id });
      case 'egg':
        return navigation.navigate('EggGuide', {
          query: source.label.match(/\d+/)?.[0].concat(' km'),
        });
      case 'research':
        return navigation.navigate('ResearchGuide', { query: source.label });
      case 'rocket':
        return navigation.navigate('VillainLineup', { guideId: source.id });
      case 'promo':
        return navigation.navigate('PromoGuide');
      default:
        return setSheet({ source, isOpen: true });
    }
  }

  return {
    openSource,
    sheet,
    closeSheet: () => setSheet(current => current && { ...current, isOpen: false }),
  };
}
