import { useTranslation } from 'react-i18next';

/** Returns the function that words `OwnedTeam.trainerCount`. */
export function useTrainerCountText(): (trainerCount: number | null) => string {
  const { t } = useTranslation('raids');
  return trainerCount => {
    if (trainerCount === null) {
      return t('team.tooWeak');
    }
    return trainerCount === 1 ? t('team.solo') : t('team.withOthers', { count: trainerCount - 1 });
  };
}
