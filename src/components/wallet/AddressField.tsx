import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, IconButton, TextField } from '../common';
import type { FormFieldProps } from '../common/fields/useFormField';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../hooks/useTranslation';
import { radii } from '../../styles/theme';

interface AddressFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  /** Receives the text of the clipboard or of a scanned QR code. */
  onImportText: (text: string) => void;
}

export function AddressField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ onImportText, ...fieldProps }: AddressFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const { clipboard, haptics, QrScanner } = useServices();
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  async function pasteText() {
    const text = (await clipboard.getText()).trim();
    if (text) {
      onImportText(text);
    }
  }

  function handleScan(text: string) {
    setIsScannerOpen(false);
    haptics.playTap();
    onImportText(text);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        placeholder="0x…"
        isMonospace
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="clipboard-outline"
              label={t('common.paste')}
              tone="primary"
              onPress={pasteText}
            />
            <IconButton
              icon="scan-outline"
              label={t('wallet.scan.action')}
              tone="primary"
              onPress={() => setIsScannerOpen(true)}
            />
          </View>
        }
      />
      <BottomSheet
        isVisible={isScannerOpen}
        title={t('wallet.scan.title')}
        onClose={() => setIsScannerOpen(false)}
      >
        <QrScanner onScan={handleScan} style={styles.scanner} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 76, fontSize: 14 },
  actions: { flexDirection: 'row', alignSelf: 'flex-start' },
  scanner: { minHeight: 320, borderRadius: radii.card, overflow: 'hidden' },
});
