import { useTranslation } from 'react-i18next';
import type { Creature, MegaKind } from '../../../../../domain/src';
import { Row, Section, Text, Touchable } from '../../../../components/ui';
import { createStyles, MIN_TOUCH_SIZE } from '../../../../theme';
import { useCreatureUpdate } from '../../hooks/useCreatureUpdate';
import { changeMegaForm, getMegaForm } from '../../utils/creatureChanges';

/** Indexed by Mega Level. */
const LEVEL_KEYS = ['none', 'base', 'high', 'max', 'superMax'] as const;

export function MegaLevelSection({ creature, kind }: { creature: Creature; kind: MegaKind }) {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const saveChanges = useCreatureUpdate();
  const savedLevel = getMegaForm(creature, kind).megaLevel;
  const title = t(kind === 'primal' ? 'mega.primalLevel' : 'mega.level');
  const levelNames = LEVEL_KEYS.map(key => t(`mega.levels.${key}`));

  return (
    <Section title={title} detail={levelNames[savedLevel]}>
      <Row role="radiogroup" aria-label={title}>
        {levelNames.map((name, megaLevel) => {
          const isSelected = megaLevel === savedLevel;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${megaLevel}: ${name}`}
              onPress={() =>
                saveChanges(creature, stored => changeMegaForm(stored, kind, { megaLevel }))
              }
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text variant="item" style={isSelected && styles.selectedText}>
                {megaLevel}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  selectedOption: { backgroundColor: colors.accentFill },
  selectedText: { color: colors.onAccentFill },
}));
