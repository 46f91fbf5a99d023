import { useTranslation } from 'react-i18next';
import { CREATURE_LIMITS, type CreatureErrors, STAT_FIELDS } from '../../../../domain/src';

export type FieldErrorTexts = Partial<Record<keyof CreatureErrors, string>>;

/** Translates the result of `validateFormValues` for the fields that a player can get wrong. */
export function useFieldErrorTexts(errors: CreatureErrors): FieldErrorTexts {
  const { t } = useTranslation('collection');
  const texts: FieldErrorTexts = {
    speciesId: errors.speciesId && t('errors.required'),
    caughtDate: errors.caughtDate && t('errors.caughtDate'),
    nickname: errors.nickname && t('errors.nickname', { max: CREATURE_LIMITS.maxNicknameLength }),
  };
  for (const field of STAT_FIELDS) {
    const { min, max } = CREATURE_LIMITS[field];
    const key = field === 'level' ? 'errors.level' : 'errors.wholeNumber';
    texts[field] = errors[field] && t(key, { min, max });
  }
  return texts;
}
