import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/common';
import { TopLayer } from '../../components/session/TopLayer';
import { useAppLock } from '../../hooks/useAppLock';
import { useAppTheme } from '../../hooks/useAppTheme';
import { LockScreen } from './LockScreen';

interface AppLockProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** children stay mounted while covered, so that a half-filled form survives the lock. */
export function AppLock({ isEnabled, children }: AppLockProps) {
  const { colors } = useAppTheme();
  const { isLocked, isInBackground, unlockApp } = useAppLock(isEnabled);
  const isCovered = isLocked || isInBackground;

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.cover,
            { backgroundColor: colors.background },
          ]}
        >
          <BrandMark />
        </View>
      )}
      {isLocked && (
        <TopLayer onRequestClose={() => BackHandler.exitApp()}>
          <LockScreen onUnlock={unlockApp} />
        </TopLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
