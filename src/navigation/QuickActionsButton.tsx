import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Icon } from '../components/common';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTranslation } from '../hooks/useTranslation';
import { radii } from '../styles/theme';
import { QuickActionList } from './QuickActionList';
import { SpringPressable } from './SpringPressable';

const BUTTON_SIZE = 64;

export function QuickActionsButton() {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <SpringPressable
        role="button"
        aria-label={t('menu.quickActions.title')}
        onPress={() => setIsOpen(true)}
      >
        <LinearGradient
          colors={[colors.gradientStart, colors.gradientEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.button, { boxShadow: shadows.raised }]}
        >
          <Icon name="add" size={32} tone="onGradient" />
        </LinearGradient>
      </SpringPressable>
      <BottomSheet
        isVisible={isOpen}
        title={t('menu.quickActions.title')}
        onClose={closeSheet}
      >
        <QuickActionList onSelect={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
