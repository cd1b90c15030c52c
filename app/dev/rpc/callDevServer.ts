import { queryParameters } from '../queryParameters';
import type { DeviceMethods } from './createDevice';
import { REQUEST_EVENT, RESPONSE_EVENT, type RpcRequest, type RpcResponse } from './protocol';

const deviceName = queryParameters.get('device') ?? 'default';

const responseHandlers = new Map<number, (response: RpcResponse) => void>();
let nextRequestId = 0;

import.meta.hot?.on(RESPONSE_EVENT, (response: RpcResponse) => {
  responseHandlers.get(response.requestId)?.(response);
  responseHandlers.delete(response.requestId);
});

/** Calls a Node adapter of this tab's device over Vite's WebSocket. Parameters and results travel as JSON. */
export async function callDevServer<Method extends keyof DeviceMethods>(
  method: Method,
  ...parameters: Parameters<DeviceMethods[Method]>
): Promise<Awaited<ReturnType<DeviceMethods[Method]>>> {
  const request: RpcRequest = { requestId: nextRequestId++, deviceName, method, parameters };
  const { result, error } = await new Promise<RpcResponse>((resolve) => {
    responseHandlers.set(request.requestId, resolve);
    import.meta.hot?.send(REQUEST_EVENT, request);
  });
  if (error) throw Object.assign(new Error(error.message), { code: error.code });
  return result as Awaited<ReturnType<DeviceMethods[Method]>>;
}
