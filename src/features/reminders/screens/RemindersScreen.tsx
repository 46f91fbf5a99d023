import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EVENT_TYPES } from '../../../../domain/src';
import {
  Chip,
  IconTile,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
  Text,
  ToggleRow,
} from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { spacing } from '../../../theme';
import { EVENT_TYPE_STYLES } from '../../events';
import { AccessNotice } from '../components/AccessNotice';
import { LeadTimeRow } from '../components/LeadTimeRow';
import { NextReminders } from '../components/NextReminders';
import { useReminderActions, useReminderSettings } from '../hooks/useReminderSettings';

export function RemindersScreen() {
  const { t } = useTranslation(['reminders', 'events']);
  const { notifyEventStart, types } = useReminderSettings();
  const actions = useReminderActions();
  const setAllEnabled = useExclusiveAction(actions.setAllEnabled);
  const setTypeEnabled = useExclusiveAction(actions.setTypeEnabled);

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScreenScrollView>
        <Section>
          <AccessNotice />
          <RowGroup>
            <ToggleRow
              leading={<IconTile icon={BellRing} />}
              title={t('all.title')}
              subtitle={t('all.detail')}
              value={notifyEventStart}
              onChange={setAllEnabled.run}
            />
            <LeadTimeRow />
          </RowGroup>
        </Section>
        {!notifyEventStart && (
          <Section title={t('byType')}>
            <View style={styles.chips}>
              {EVENT_TYPES.map(type => (
                <Chip
                  key={type}
                  icon={EVENT_TYPE_STYLES[type].icon}
                  label={type === 'other' ? t('otherType') : t(`events:types.${type}`)}
                  isSelected={types.includes(type)}
                  onPress={() => setTypeEnabled.run(type, !types.includes(type))}
                />
              ))}
            </View>
          </Section>
        )}
        <NextReminders />
        <Section>
          <Text variant="secondary" color="secondary">
            {t('note')}
          </Text>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

// A chip's touch target already includes the space between rows.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
});
