import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import {
  type ApiError,
  isServerUnavailable,
  toApiError,
} from '../../services/apiError';
import { setServerReachable } from '../connectivitySlice';
import type { StoreDependencies } from '../dependencies';

const UPLOAD_TIMEOUT_MS = 60_000;

interface QueryArguments {
  url: string;
  method?: string;
  params?: object;
  body?: object;
}

function isFile(value: unknown): boolean {
  return (
    value instanceof Blob ||
    (typeof value === 'object' && value !== null && 'uri' in value)
  );
}

/** A body that holds a file is sent as multipart form data, and any other body as JSON. */
function encodeBody(body: object | undefined): AxiosRequestConfig {
  if (!body || !Object.values(body).some(isFile)) {
    return { data: body };
  }
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined && value !== null) {
      formData.append(name, value);
    }
  }
  return { data: formData, timeout: UPLOAD_TIMEOUT_MS };
}

export const baseQuery: BaseQueryFn<QueryArguments, unknown, ApiError> = async (
  { url, method, params, body },
  { dispatch, extra },
) => {
  const { httpClient, deviceConfirmation } = extra as StoreDependencies;

  async function sendRequest() {
    try {
      const response = await httpClient.sendRequest({
        url,
        method,
        params,
        ...encodeBody(body),
      });
      return { data: response.data };
    } catch (cause) {
      const error = toApiError(cause);
      if (isServerUnavailable(error)) {
        dispatch(setServerReachable(false));
      }
      return { error };
    }
  }

  const result = await sendRequest();
  if (
    result.error?.code === 'device_not_verified' &&
    (await deviceConfirmation.requestConfirmation())
  ) {
    return sendRequest();
  }
  return result;
};
