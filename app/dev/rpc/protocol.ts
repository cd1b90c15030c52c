export const REQUEST_EVENT = 'preview:request';
export const RESPONSE_EVENT = 'preview:response';
export const SOCKET_EVENT = 'preview:socket';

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

export type SocketEvent = { socketId: number } & (
  { type: 'connection'; port: number } | { type: 'data'; content: string } | { type: 'close' }
);
