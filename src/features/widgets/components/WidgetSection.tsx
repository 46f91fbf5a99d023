import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { Button, Section, showToast } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../services';
import type { WidgetEntry, WidgetSize } from '../../../services/widgets';
import { useIsSubscriber } from '../../../store/session';
import { createStyles, spacing, ThemeContext, THEMES } from '../../../theme';
import { WidgetPreview } from './WidgetPreview';

export function WidgetSection({ entry, size }: { entry: WidgetEntry; size: WidgetSize }) {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  const { widgets, crashReporter } = useServices();
  const isSubscriber = useIsSubscriber();
  // The home screen follows the system, whatever theme the app has.
  const widgetTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const pinWidget = useExclusiveAction(async () => {
    if (!(await widgets.requestPin(size).catch(crashReporter.reportError))) {
      showToast({ message: t('instructions') });
    }
  });

  return (
    <Section title={t(`${size}.title`)} detail={t(`${size}.size`)}>
      <View style={styles.wallpaper}>
        <ThemeContext value={widgetTheme}>
          <WidgetPreview entry={entry} size={size} />
        </ThemeContext>
      </View>
      {isSubscriber && widgets.canRequestPin && (
        <Button variant="secondary" icon={Plus} label={t('add')} onPress={() => pinWidget.run()} />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  wallpaper: {
    alignItems: 'center',
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
}));
