export interface UploadedFile {
  fieldName: string;
  /** A path in `files`. */
  path: string;
  mimeType: string;
}

export interface HttpClientRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  /** Files are sent as `multipart/form-data`. */
  body: string | UploadedFile[] | null;
  /** The longest time without upload progress or a response. */
  idleTimeoutMs: number;
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface HttpClientResponse {
  status: number;
  body: string;
}

/** Requests to the internet, through the system's HTTP stack. */
export interface HttpClient {
  /** Resolves for every status. Rejects on a network failure, a timeout or an abort. */
  sendRequest(request: HttpClientRequest): Promise<HttpClientResponse>;
}
