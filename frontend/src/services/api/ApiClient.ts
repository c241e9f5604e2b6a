import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { debounce } from 'es-toolkit/function';
import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import type { DownloadedFile } from '../deviceInterfaces';
import { ApiError, NO_CONNECTION, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export type QueryParams = Record<string, string | number | boolean | null | undefined>;
/** Receives a value from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export interface ApiClientOptions {
  serverUrl: string;
  httpClient: AxiosInstance;
  /** Null before sign-in, and where a cookie carries the session. */
  token: string | null;
  /** Called after each request, with null when it succeeded. */
  onSettled?: (error: ApiError | null) => void;
}

/** A failed download carries its JSON error as bytes. */
function decodeErrorBody({ data, config }: AxiosResponse<ArrayBuffer>): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  const [, body] = attempt((): unknown => JSON.parse(new TextDecoder().decode(data)));
  return body;
}

/** Calls the API as one user. Each response is validated, and each failure is an ApiError. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  get<Result>(url: string, schema: z.ZodType<Result>, params?: QueryParams): Promise<Result> {
    return this.requestJson({ url, params }, schema);
  }

  post<Result>(url: string, schema: z.ZodType<Result>, data: object = {}): Promise<Result> {
    return this.requestJson({ method: 'post', url, data }, schema);
  }

  put<Result>(url: string, schema: z.ZodType<Result>, data: object): Promise<Result> {
    return this.requestJson({ method: 'put', url, data }, schema);
  }

  patch<Result>(url: string, schema: z.ZodType<Result>, data: object): Promise<Result> {
    return this.requestJson({ method: 'patch', url, data }, schema);
  }

  async delete(url: string, params?: QueryParams): Promise<void> {
    await this.sendRequest({ method: 'delete', url, params }, ({ status }) => (status === 204 ? status : undefined));
  }

  /** The timeout restarts with each progress event, so a large file on a slow link still arrives. */
  uploadForm<Result>(
    url: string,
    schema: z.ZodType<Result>,
    form: FormData,
    onProgress?: ProgressListener,
  ): Promise<Result> {
    const controller = new AbortController();
    const restartTimeout = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const config: AxiosRequestConfig = {
      method: 'post',
      url,
      data: form,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        restartTimeout();
        onProgress?.(progress);
      },
    };
    restartTimeout();
    return this.requestJson(config, schema).finally(restartTimeout.cancel);
  }

  /** The file's name comes from the server. */
  downloadFile(url: string, params?: QueryParams, onProgress?: ProgressListener): Promise<DownloadedFile> {
    return this.sendRequest(
      {
        url,
        params,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
      ({ headers, data }: AxiosResponse<ArrayBuffer>) => {
        const fileName: unknown = headers['x-file-name'];
        if (typeof fileName !== 'string') return undefined;
        return {
          fileName: decodeURIComponent(fileName),
          mimeType: String(headers['content-type']),
          bytes: new Uint8Array(data),
        };
      },
    );
  }

  /** Returns the `source` of an expo-image that loads `path` as this user. */
  getImageSource(path: string): { uri: string; headers?: Record<string, string> } {
    return { uri: this.options.serverUrl + path, headers: this.getAuthorizationHeader() };
  }

  private getAuthorizationHeader(): Record<string, string> | undefined {
    return this.options.token ? { Authorization: `Bearer ${this.options.token}` } : undefined;
  }

  private requestJson<Result>(config: AxiosRequestConfig, schema: z.ZodType<Result>): Promise<Result> {
    return this.sendRequest(config, ({ data }) => schema.safeParse(data).data);
  }

  /** `readResult` returns undefined for a response that the API would not send, such as a captive portal's page. */
  private async sendRequest<Result>(
    config: AxiosRequestConfig,
    readResult: (response: AxiosResponse) => Result | undefined,
  ): Promise<Result> {
    const { httpClient, serverUrl, onSettled } = this.options;
    const throwFailure = (error: ApiError): never => {
      onSettled?.(error);
      throw error;
    };

    const headers = { ...config.headers, ...this.getAuthorizationHeader() };
    const response = await httpClient
      .request<ArrayBuffer>({
        baseURL: serverUrl,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
        ...config,
        headers,
      })
      .catch((error: unknown) => throwFailure(new ApiError(null, NO_CONNECTION, String(error))));

    const result = response.status < 300 ? readResult(response) : undefined;
    if (result === undefined) return throwFailure(toApiError(response.status, decodeErrorBody(response)));
    onSettled?.(null);
    return result;
  }
}
