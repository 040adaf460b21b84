import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, BottomSheet, Button } from '../../src/components/common';
import { useAppTheme } from '../../src/hooks/useAppTheme';
import { radii, spacing } from '../../src/styles/theme';
import type { DatePickerProps, QrScannerProps } from '../../src/types/services';

interface TextPromptProps {
  label: string;
  submitLabel: string;
  initialText?: string;
  onSubmit(text: string): void;
}

function TextPrompt({
  label,
  submitLabel,
  initialText = '',
  onSubmit,
}: TextPromptProps) {
  const { colors } = useAppTheme();
  const [text, setText] = useState(initialText);
  return (
    <View style={styles.container}>
      <AppText>{label}</AppText>
      <TextInput
        multiline
        aria-label={label}
        value={text}
        onChangeText={setText}
        style={[
          styles.input,
          { color: colors.text, borderColor: colors.textSecondary },
        ]}
      />
      <Button label={submitLabel} onPress={() => onSubmit(text)} />
    </View>
  );
}

export function FakeDatePicker({
  title,
  value,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  function selectDate(text: string) {
    const date = parseISO(text.trim());
    if (isValid(date)) {
      onSelect(date);
    }
  }

  return (
    <BottomSheet isVisible title={title} onClose={onDismiss}>
      <TextPrompt
        label="YYYY-MM-DD"
        submitLabel="Done"
        initialText={lightFormat(value, 'yyyy-MM-dd')}
        onSubmit={selectDate}
      />
    </BottomSheet>
  );
}

export function FakeQrScanner({ onScan, style }: QrScannerProps) {
  return (
    <View style={style}>
      <TextPrompt
        label="QR code content"
        submitLabel="Simulate scan"
        onSubmit={onScan}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  input: { borderWidth: 1, borderRadius: radii.field, padding: spacing.md },
});
