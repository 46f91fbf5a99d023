import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStyles, MOTION_DURATION_MS, spacing } from '../../theme';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent } from './SheetContent';
import { useSheetPresentation } from './useSheetPresentation';

const MAX_SHEET_WIDTH = 560;
const MAX_HEIGHT_SHARE = 0.88;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** The confirming buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  onClose(): void;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet that fits its content. The native modal around it takes the Android back button
 * and the screen reader's focus. A form that needs the keyboard belongs on a screen instead.
 * The modal covers toasts, so a sheet that stays open shows a failure as a `Notice`.
 */
export function Sheet({ isOpen, title, footer, onClose, children }: PropsWithChildren<SheetProps>) {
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
            maxDynamicContentSize={Math.floor(height * MAX_HEIGHT_SHARE)}
            style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={() => isOpen && onClose()}
          >
            <SheetContent title={title} footer={footer} onClose={onClose}>
              {children}
            </SheetContent>
          </BottomSheet>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius, floatingShadow }) => ({
  root: { flex: 1 },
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
}));
