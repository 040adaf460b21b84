import { useEffect, useMemo, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useSpringValue } from '../../hooks/useSpringValue';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 240;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Set to false if the child is a list. The sheet then takes the full height. */
  isScrollable?: boolean;
}

interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

function SheetPanel({
  title,
  onClose,
  children,
  isScrollable = true,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [translateY, animateTranslateY] = useSpringValue(ENTRY_OFFSET);

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    animateTranslateY(0);
  }, [animateTranslateY]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy }) =>
          dy > DISMISS_DRAG_DISTANCE ? onClose() : animateTranslateY(0),
      }),
    [translateY, animateTranslateY, onClose],
  );

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        !isScrollable && styles.fullHeight,
        {
          backgroundColor: colors.surface,
          marginTop: insets.top + spacing.xxl,
          paddingBottom: insets.bottom,
          transform: [{ translateY }],
        },
      ]}
    >
      <View {...dragResponder.panHandlers}>
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        <View style={styles.header}>
          <AppText role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            tone="textSecondary"
            onPress={onClose}
          />
        </View>
      </View>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Animated.View>
  );
}

/** A modal sheet. The backdrop, a downward drag and Android's back button call `onClose`. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  const { colors } = useAppTheme();

  return (
    <Modal
      visible={isVisible}
      onRequestClose={panelProps.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          onPress={() => panelProps.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
