import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MOTION_DURATION_MS, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useSheetPresentation } from './useSheetPresentation';

const MAX_SHEET_WIDTH = 560;
const MAX_HEIGHT_SHARE = 0.88;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const style = [props.style, useStyles().backdrop];
  // The close button serves screen readers, and the backdrop's own label is English only.
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        {...props}
        style={style}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole={null}
      />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetContent({ children }: PropsWithChildren) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.l;
  return <View style={[useStyles().content, { paddingBottom }]}>{children}</View>;
}

/**
 * A bottom sheet that fits its content. The native modal around it takes the Android back button
 * and the screen reader's focus. A form that needs the keyboard belongs on a screen instead.
 * The modal covers toasts, so a sheet that stays open shows a failure as a `Notice`.
 */
export function Sheet({ isOpen, title, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  const isPresented = useSheetPresentation(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* The modal covers the tab bar, so it needs the window's insets and not the screen's. */}
      <SafeAreaProvider>
        <GestureHandlerRootView style={styles.root}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableOverDrag={false}
            overDragResistanceFactor={0}
            animationConfigs={ANIMATION_CONFIG}
            maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
            style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={() => isOpen && onClose()}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <SheetContent>
                <View style={styles.header}>
                  <Text variant="section" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    size={20}
                    color="secondary"
                    label={t('close')}
                    onPress={onClose}
                  />
                </View>
                {children}
              </SheetContent>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius, floatingShadow }) => ({
  root: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.section,
    boxShadow: floatingShadow,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.s,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.m, paddingHorizontal: spacing.l },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.m,
    marginBottom: -spacing.s,
  },
  title: { flex: 1 },
}));
