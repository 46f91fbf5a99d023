import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 86;
const ICONS = { neutral: Info, success: CircleCheck, danger: CircleAlert };

interface ToastOptions {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress(): void };
}

export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastMessage({ message, tone = 'neutral', action }: ToastOptions) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      style={[styles.toast, hasLargeText && styles.wrappedToast, !action && styles.passiveToast]}
    >
      <Icon icon={ICONS[tone]} size={18} tintColor={useTheme().colors.onToast} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={runAction}
          style={[styles.action, hasLargeText && styles.fullWidthAction]}
        >
          <Text variant="item" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} />,
};

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}

export function ToastHost() {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library avoids the keyboard on iOS only, and edge-to-edge Android does not resize.
      avoidKeyboard={false}
      bottomOffset={useSafeAreaInsets().bottom + useKeyboardHeight() + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(({ colors, radius, floatingShadow }) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.section,
    paddingHorizontal: spacing.l,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: floatingShadow,
  },
  // It slides in across the action bar, where it would intercept the player's next tap.
  passiveToast: { pointerEvents: 'none' },
  wrappedToast: { flexWrap: 'wrap', rowGap: 0 },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.m, color: colors.onToast },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fullWidthAction: { width: '100%', alignItems: 'flex-end', paddingBottom: spacing.s },
  actionLabel: { color: colors.onToast, textDecorationLine: 'underline' },
}));
