import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Snackbar } from '../../src/types/services';
import { createObservable } from './createObservable';

const DURATION_MS = 3000;

const currentMessage = createObservable<string | null>(null);
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export const fakeSnackbar: Snackbar = {
  showMessage(text) {
    clearTimeout(dismissTimer);
    currentMessage.setValue(text);
    dismissTimer = setTimeout(() => currentMessage.setValue(null), DURATION_MS);
  },
};

export function FakeSnackbarMessage() {
  const message = useSyncExternalStore(
    currentMessage.subscribe,
    currentMessage.getValue,
  );
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.container}>
      <Text style={styles.text}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 32,
    padding: 14,
    borderRadius: 4,
    backgroundColor: '#323232',
    pointerEvents: 'none',
  },
  text: { color: '#FFFFFF' },
});
