import type { AxiosResponseTransformer } from 'axios';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { toApiError } from '../services/apiError';
import { useErrorMessage } from './useErrorMessage';
import { useStoreDependencies } from './useStoreDependencies';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** An error response is JSON, although the request asked for bytes. */
const parseErrorBody: AxiosResponseTransformer = (
  data: ArrayBuffer,
  headers,
) =>
  headers['content-type'] === 'application/json'
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

/** Downloads a file from the API and opens the share sheet. A failure appears in the snackbar. */
export function useShareDownload() {
  const { sharing, snackbar } = useServices();
  const { httpClient } = useStoreDependencies();
  const getErrorMessage = useErrorMessage();
  const [isDownloading, setIsDownloading] = useState(false);

  async function shareDownload(path: string, fileName: string): Promise<void> {
    setIsDownloading(true);
    try {
      const { data, headers } = await httpClient.sendRequest<ArrayBuffer>({
        url: path,
        responseType: 'arraybuffer',
        transformResponse: parseErrorBody,
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      const [mimeType] = String(headers['content-type']).split(';');
      await sharing.shareFile({
        name: fileName,
        mimeType,
        content: new Uint8Array(data),
      });
    } catch (error) {
      snackbar.showMessage(getErrorMessage(toApiError(error)));
    } finally {
      setIsDownloading(false);
    }
  }

  return { shareDownload, isDownloading };
}
