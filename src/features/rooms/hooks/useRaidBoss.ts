import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBosses, useBossTexts } from '../../raids';

/** `boss` is undefined if an editor has deleted it, or until a newly published one has loaded. */
export function useRaidBoss(bossId: string | undefined) {
  const { t } = useTranslation('rooms');
  const { getBossName } = useBossTexts();
  const { value: bosses, refresh } = useBosses();
  const boss = bosses?.find(({ id }) => id === bossId);

  const isMissing = bossId !== undefined && bosses !== undefined && boss === undefined;
  useEffect(() => {
    if (isMissing) {
      void refresh();
    }
  }, [isMissing, refresh]);

  return { boss, bossName: boss ? getBossName(boss) : t('unknownBoss') };
}
