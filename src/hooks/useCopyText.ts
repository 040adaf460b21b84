import { useServices } from '../context/ServicesContext';
import { useTranslation } from './useTranslation';

/** Returns a function that copies text to the clipboard and confirms it in a snackbar. */
export function useCopyText(): (text: string) => Promise<void> {
  const { clipboard, snackbar } = useServices();
  const { t } = useTranslation();

  return async (text) => {
    await clipboard.setText(text);
    snackbar.showMessage(t('common.copied'));
  };
}
