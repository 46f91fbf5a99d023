import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetContentProps {
  title: string;
  footer: ReactNode;
  onClose(): void;
}

/**
 * A sheet takes its height from the scroll view's content, so the footer overlays padding in it.
 * The library's `footerComponent` is not used, because it remounts whenever the buttons change.
 */
export function SheetContent({
  title,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetContentProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomPadding = useSafeAreaInsets().bottom + spacing.m;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[
            styles.content,
            { paddingBottom: footer ? footerHeight + spacing.m : bottomPadding },
          ]}
        >
          <View style={styles.header}>
            <Text variant="section" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} size={20} color="secondary" label={t('close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  content: { gap: spacing.m, paddingHorizontal: spacing.l },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.m,
    marginBottom: -spacing.s,
  },
  title: { flex: 1 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    borderTopWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
}));
