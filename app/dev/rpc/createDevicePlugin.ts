import path from 'node:path';
import type { Plugin, WebSocketClient } from 'vite';
import { createDevice, type Device, type DeviceMethods } from './createDevice';
import { REQUEST_EVENT, RESPONSE_EVENT, SOCKET_EVENT, type RpcRequest, type RpcResponse } from './protocol';

/** Serves each tab the Node adapters of its device, whose data is in a subdirectory of `dataDirectory`. */
export function createDevicePlugin(dataDirectory: string): Plugin {
  const deviceByClient = new WeakMap<WebSocketClient, Device>();

  function getDevice(client: WebSocketClient, deviceName: string): Device {
    const existingDevice = deviceByClient.get(client);
    if (existingDevice) return existingDevice;
    if (!/^[\w-]+$/.test(deviceName)) throw new Error(`Invalid device name: device=${deviceName}`);
    const device = createDevice(path.join(dataDirectory, deviceName), (event) => client.send(SOCKET_EVENT, event));
    deviceByClient.set(client, device);
    client.socket.once('close', () => void device.close());
    return device;
  }

  async function handleRequest(
    { requestId, deviceName, method, parameters }: RpcRequest,
    client: WebSocketClient,
  ): Promise<RpcResponse> {
    try {
      const methods: Record<keyof DeviceMethods, (...parameters: never[]) => unknown> = getDevice(
        client,
        deviceName,
      ).methods;
      return { requestId, result: await methods[method as keyof DeviceMethods](...(parameters as never[])) };
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      return { requestId, error: { message, code } };
    }
  }

  return {
    name: 'preview-devices',
    configureServer(server) {
      server.ws.on(REQUEST_EVENT, (request: RpcRequest, client: WebSocketClient) => {
        void handleRequest(request, client).then((response) => client.send(RESPONSE_EVENT, response));
      });
    },
  };
}
