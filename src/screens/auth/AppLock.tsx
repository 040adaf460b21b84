import type { ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { TopLayer } from '../../components/session/TopLayer';
import { useAppLock } from '../../hooks/useAppLock';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

interface AppLockProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** children stay mounted while covered, so that a half-filled form survives the lock. */
export function AppLock({ isEnabled, children }: AppLockProps) {
  const { isLocked, isInBackground, unlockApp } = useAppLock(isEnabled);
  const isCovered = isLocked || isInBackground;

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && <PrivacyCover />}
      {/* iOS presents a bottom sheet above both the root view and its app switcher blur. */}
      {isInBackground && Platform.OS === 'ios' && (
        <FullWindowOverlay>
          <PrivacyCover />
        </FullWindowOverlay>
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
});
