import type { Socket, SocketEvents } from './localNetwork';

/** The part of Node's `net.Socket` that react-native-tcp-socket implements too. */
export interface StreamSocket {
  readonly destroyed: boolean;
  on(event: 'data' | 'error' | 'close', listener: (payload: unknown) => void): unknown;
  write(bytes: Uint8Array, encoding?: undefined, onWritten?: () => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  destroy(): unknown;
}

export function adaptStreamSocket(stream: StreamSocket): Socket {
  let events: SocketEvents | undefined;
  let isClosed = false;

  function handleClose(): void {
    if (isClosed) return;
    isClosed = true;
    events?.onClose();
  }

  stream.setNoDelay(true);
  stream.on('error', handleClose);
  stream.on('close', handleClose);
  const isWritable = (): boolean => !isClosed && !stream.destroyed;

  return {
    subscribe(subscriber) {
      events = subscriber;
      stream.on('data', (bytes) => subscriber.onData(bytes as Uint8Array));
    },
    write(bytes) {
      if (isWritable()) stream.write(bytes);
    },
    close(finalBytes) {
      if (finalBytes && isWritable()) stream.write(finalBytes, undefined, () => stream.destroy());
      else stream.destroy();
    },
  };
}
