export const REQUEST_EVENT = 'preview:request';
export const RESPONSE_EVENT = 'preview:response';

export interface RpcRequest {
  requestId: number;
  deviceName: string;
  method: string;
  parameters: unknown[];
}

export interface RpcResponse {
  requestId: number;
  result?: unknown;
  error?: { message: string; code?: string };
}
