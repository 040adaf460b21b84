import { AxiosError, isAxiosError, isCancel } from 'axios';

/** A failed request. It is serializable, so that it can live in the Redux state. */
export interface ApiError {
  /** The HTTP status, or null if no response arrived. */
  status: number | null;
  /** The server's code, or `network_error`, `timeout`, `request_cancelled`, `server_error` or `unknown_error`. */
  code: string;
  message: string;
  details: Record<string, unknown>;
}

function isErrorBody(value: unknown): value is Omit<ApiError, 'status'> {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    'message' in value &&
    'details' in value
  );
}

export function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && 'status' in value;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isApiError(error) && error.code === code;
}

/** Returns the error code of each invalid field, by field name. */
export function getFieldErrorCodes(error: unknown): Record<string, string> {
  if (!isApiError(error) || error.code !== 'validation_failed') {
    return {};
  }
  return (error.details.fields ?? {}) as Record<string, string>;
}

/** Whether the request got no response or a 5xx, so that its outcome is unknown. */
export function isServerUnavailable(error: unknown): boolean {
  if (!isApiError(error)) {
    return false;
  }
  return error.status === null
    ? ['network_error', 'timeout'].includes(error.code)
    : error.status >= 500;
}

function getClientErrorCode(error: unknown): string {
  if (isCancel(error)) {
    return 'request_cancelled';
  }
  if (!isAxiosError(error)) {
    return 'unknown_error';
  }
  if (error.response) {
    return 'server_error';
  }
  return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
}

export function toApiError(error: unknown): ApiError {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  if (response && isErrorBody(response.data)) {
    const { code, message, details } = response.data;
    return { status: response.status, code, message, details };
  }
  return {
    status: response?.status ?? null,
    code: getClientErrorCode(error),
    message: String(error),
    details: {},
  };
}
