import { useServices } from '../context/ServicesContext';
import type { ApiError } from '../services/apiError';
import type { CsvUpload } from '../store/api/generated';
import { useAsyncAction } from './useAsyncAction';

const MAX_FILE_MEGABYTES = 2;

/** Picks a CSV file and passes it to uploadFile. */
export function useCsvImport(
  uploadFile: (csvUpload: CsvUpload) => Promise<unknown>,
) {
  const { documentPicker } = useServices();
  const { runAction, isRunning, errorMessage } = useAsyncAction();

  async function importFile() {
    const file = await documentPicker.pickCsvFile();
    if (!file) {
      return;
    }
    // The server has the same limit, but a large upload would time out before it could answer.
    if ((file.byteCount ?? 0) > MAX_FILE_MEGABYTES * 1024 ** 2) {
      throw {
        status: null,
        code: 'csv_too_large',
        message: `byteCount=${file.byteCount} exceeds ${MAX_FILE_MEGABYTES} MB`,
        details: { maxMegabytes: MAX_FILE_MEGABYTES },
      } satisfies ApiError;
    }
    await uploadFile({ file: file.formValue });
  }

  return {
    importFile: () => runAction(importFile),
    isImporting: isRunning,
    importError: errorMessage,
  };
}
