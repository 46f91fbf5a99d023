import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  ActionButtons,
  type ButtonProps,
  Column,
  type IconComponent,
  IconTile,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme';

/** In a shorter window, as with large text, the keyboard would cover a field that follows the icon. */
const MIN_HEIGHT_FOR_ICON = 740;

interface SignInLayoutProps {
  icon: IconComponent;
  title: string;
  message: string;
  action: ButtonProps;
}

export function SignInLayout({
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<SignInLayoutProps>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hasIcon = !useHasLargeText() && height >= MIN_HEIGHT_FOR_ICON;
  return (
    <Screen
      isPlain
      header={<StackHeader title={t('signIn')} />}
      actions={<ActionButtons primary={action} />}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        {hasIcon && <IconTile icon={icon} size={52} />}
        <Column gap="xs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </Column>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.l,
    padding: spacing.l,
    paddingTop: spacing.xl,
  },
});
