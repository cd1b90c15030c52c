import { EventEmitter } from 'node:events';
import { NativeModules, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { nativeSockets } from './sockets';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn(), createServer: jest.fn() }));

const ADDRESS = { host: '127.0.0.1', port: 27480 };

beforeEach(() => {
  NativeModules.LocalNetwork = { bindProcessToWifi: jest.fn(), unbindProcess: jest.fn() };
});

function createStream(remoteAddress = '192.168.1.20') {
  return Object.assign(new EventEmitter(), {
    remoteAddress,
    write: jest.fn(),
    destroy: jest.fn(),
    setNoDelay: jest.fn(),
  });
}

/** The next connection attempt ends with `event`. */
function mockConnection(event: 'connect' | 'error', error?: Error) {
  const stream = createStream();
  TcpSocket.createConnection.mockImplementation((_, onConnect) => {
    queueMicrotask(() => stream.emit(event, error));
    return stream.once('connect', onConnect);
  });
  return stream;
}

async function connectSocket() {
  const stream = mockConnection('connect');
  const socket = await nativeSockets.connect(ADDRESS);
  const events = { onData: jest.fn(), onClose: jest.fn() };
  socket.subscribe(events);
  return { stream, socket, events };
}

function startListening(onConnection = jest.fn()) {
  const server = Object.assign(new EventEmitter(), {
    listen: (_, onListening) => server.once('listening', onListening),
    address: () => ({ port: 41000 }),
    close: jest.fn(),
  });
  TcpSocket.createServer.mockImplementation((listener) => server.on('connection', listener));
  return { server, listening: nativeSockets.listen(0, onConnection) };
}

it('connects with a timeout', async () => {
  await connectSocket();

  expect(TcpSocket.createConnection.mock.lastCall[0]).toEqual({ ...ADDRESS, connectTimeout: 4000 });
});

it('rejects when the connection fails', async () => {
  mockConnection('error', new Error('ECONNREFUSED'));

  await expect(nativeSockets.connect(ADDRESS)).rejects.toThrow('ECONNREFUSED');
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => void jest.restoreAllMocks());

  it('binds the process to Wi-Fi only while it connects', async () => {
    const steps = [];
    NativeModules.LocalNetwork = {
      bindProcessToWifi: () => steps.push('bind'),
      unbindProcess: () => steps.push('unbind'),
    };
    mockConnection('connect').on('connect', () => steps.push('connect'));

    await nativeSockets.connect(ADDRESS);

    expect(steps).toEqual(['bind', 'connect', 'unbind']);
  });

  it('unbinds the process after a failed connection', async () => {
    mockConnection('error', new Error('ECONNREFUSED'));

    await Promise.allSettled([nativeSockets.connect(ADDRESS)]);

    expect(NativeModules.LocalNetwork.unbindProcess).toHaveBeenCalled();
  });
});

it('destroys a socket that the peer has ended', async () => {
  const { stream } = await connectSocket();

  stream.emit('end');

  expect(stream.destroy).toHaveBeenCalled();
});

it('reports an error and the close that follows it once', async () => {
  const { stream, events } = await connectSocket();

  stream.emit('error', new Error('ECONNRESET'));
  stream.emit('close');

  expect(events.onClose).toHaveBeenCalledTimes(1);
});

it('does not write to a destroyed socket, which would throw', async () => {
  const { stream, socket } = await connectSocket();
  stream.destroyed = true;

  socket.write(Uint8Array.of(1));

  expect(stream.write).not.toHaveBeenCalled();
});

it('closes only after the final bytes are written', async () => {
  const { stream, socket } = await connectSocket();
  socket.close(Uint8Array.of(1));
  expect(stream.destroy).not.toHaveBeenCalled();

  stream.write.mock.lastCall[2]();

  expect(stream.destroy).toHaveBeenCalled();
});

it('returns the port that the system selected', async () => {
  const { server, listening } = startListening();

  server.emit('listening');

  expect((await listening).port).toBe(41000);
});

it('closes the native server once', async () => {
  const { server, listening } = startListening();
  server.emit('listening');
  const listener = await listening;

  listener.close();
  listener.close();

  expect(server.close).toHaveBeenCalledTimes(1);
});

it('rejects when the port is taken', async () => {
  const { server, listening } = startListening();

  server.emit('error', new Error('EADDRINUSE'));

  await expect(listening).rejects.toThrow('EADDRINUSE');
});

it("delivers an accepted socket's data", () => {
  const onData = jest.fn();
  const { server } = startListening((socket) => socket.subscribe({ onData }));
  const stream = createStream();

  server.emit('connection', stream);
  stream.emit('data', Uint8Array.of(7));

  expect(onData).toHaveBeenCalledWith(Uint8Array.of(7));
});

it.each([
  { remoteAddress: '10.0.0.7', acceptedCount: 1 },
  { remoteAddress: '172.20.10.2', acceptedCount: 1 },
  { remoteAddress: '::ffff:192.168.43.9', acceptedCount: 1 },
  { remoteAddress: '172.32.0.1', acceptedCount: 0 },
  { remoteAddress: '100.64.3.2', acceptedCount: 0 },
  { remoteAddress: '203.0.113.5', acceptedCount: 0 },
  { remoteAddress: '2001:db8::1', acceptedCount: 0 },
])('accepts only private addresses: $remoteAddress', ({ remoteAddress, acceptedCount }) => {
  const onConnection = jest.fn();
  const stream = createStream(remoteAddress);

  startListening(onConnection).server.emit('connection', stream);

  expect(onConnection).toHaveBeenCalledTimes(acceptedCount);
  expect(stream.destroy).toHaveBeenCalledTimes(1 - acceptedCount);
});
