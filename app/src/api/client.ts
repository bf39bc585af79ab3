import {
  hasRequestBody,
  splitRouteInput,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@bunkbell/core/common/route';
import { create as createAxios, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { attempt } from 'es-toolkit/util';
import { setServerReachable } from '../store/connection-store';
import { clearSignIn, getToken } from '../store/sign-in-store';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 300_000;
const RETRY_COUNT = 2;
const RETRYABLE_STATUSES = [502, 503, 504];

const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });
// Every route is safe to repeat: creates carry a client-generated id.
axiosRetry(httpClient, {
  retries: RETRY_COUNT,
  retryDelay: (retryCount) => exponentialDelay(retryCount),
  shouldResetTimeout: true,
  retryCondition: (error) =>
    error.code !== 'ERR_CANCELED' && (!error.response || RETRYABLE_STATUSES.includes(error.response.status)),
});

export function setServerUrl(serverUrl: string): void {
  httpClient.defaults.baseURL = serverUrl;
}

export function getServerUrl(): string {
  return httpClient.getUri();
}

function decodeErrorBody(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer)) return body;
  const [, decodedBody] = attempt((): unknown => JSON.parse(new TextDecoder().decode(body)));
  return decodedBody;
}

async function sendRequest<Body>(
  route: Route,
  input: Record<string, unknown>,
  config: AxiosRequestConfig,
  token = getToken(),
) {
  const { path, fields } = splitRouteInput(route, input);
  try {
    const response = await httpClient.request<Body>({
      method: route.method,
      url: path,
      ...(hasRequestBody(route) ? { data: fields } : { params: fields }),
      ...config,
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
    });
    setServerReachable(true);
    return response;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = new ApiError(error.response?.status, decodeErrorBody(error.response?.data));
    setServerReachable(!apiError.isUnreachable);
    // A deleted record is reported as forbidden, so this means that the first attempt succeeded.
    const isRetriedDelete = route.method === 'DELETE' && Boolean(error.config?.['axios-retry']?.retryCount);
    if (isRetriedDelete && apiError.code === 'forbidden') return error.response as AxiosResponse<Body>;
    // A late 401 for a previous token must not sign out the current user.
    if (apiError.code === 'signed_out' && token === getToken()) clearSignIn();
    throw apiError;
  }
}

interface CallOptions {
  signal?: AbortSignal;
  /** Overrides the signed-in user's. */
  token?: string;
  timeoutMs?: number;
  retryCount?: number;
}

/** Calls a JSON route. */
export async function callApi<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { signal, token, timeoutMs = REQUEST_TIMEOUT_MS, retryCount = RETRY_COUNT }: CallOptions = {},
): Promise<RouteOutput<R>> {
  const config = { signal, timeout: timeoutMs, 'axios-retry': { retries: retryCount } };
  return (await sendRequest<RouteOutput<R>>(route, input, config, token)).data;
}

/** A file that the user chose. `formPart` is what `FormData` accepts on the current platform. */
export interface PickedFile {
  name: string;
  mimeType: string;
  byteCount: number;
  uri: string;
  formPart: Blob;
}

export async function uploadFile<R extends Route & { upload: object }>(
  route: R,
  input: RouteInput<R>,
  file: PickedFile,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (fraction: number) => void } = {},
): Promise<RouteOutput<R>> {
  const form = new FormData();
  for (const [name, value] of Object.entries(splitRouteInput(route, input).fields)) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', file.formPart, file.name);
  const response = await sendRequest<RouteOutput<R>>(route, input, {
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}

export async function fetchFile<R extends Route & { output: 'file' }>(route: R, input: RouteInput<R>) {
  const response = await sendRequest<ArrayBuffer>(route, input, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return { bytes: response.data, mimeType: response.headers['content-type'] as string };
}
