import { EventEmitter } from 'node:events';
import TcpSocket from 'react-native-tcp-socket';
import { nativeSockets } from './sockets';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn(), createServer: jest.fn() }));

const ADDRESS = { host: '127.0.0.1', port: 27480 };

function createStream() {
  return Object.assign(new EventEmitter(), { write: jest.fn(), destroy: jest.fn(), setNoDelay: jest.fn() });
}

function startConnecting() {
  const stream = createStream();
  TcpSocket.createConnection.mockImplementation((_, onConnect) => stream.once('connect', onConnect));
  return { stream, connecting: nativeSockets.connect(ADDRESS) };
}

async function connectSocket() {
  const { stream, connecting } = startConnecting();
  stream.emit('connect');
  const socket = await connecting;
  const events = { onData: jest.fn(), onClose: jest.fn() };
  socket.subscribe(events);
  return { stream, socket, events };
}

function startListening(onConnection = jest.fn()) {
  const server = Object.assign(new EventEmitter(), {
    listen: (_, onListening) => server.once('listening', onListening),
    address: () => ({ port: 41000 }),
  });
  TcpSocket.createServer.mockImplementation((listener) => server.on('connection', listener));
  return { server, listening: nativeSockets.listen(0, onConnection) };
}

it('connects over Wi-Fi with a timeout', async () => {
  await connectSocket();

  expect(TcpSocket.createConnection.mock.lastCall[0]).toEqual({ ...ADDRESS, interface: 'wifi', connectTimeout: 4000 });
});

it('rejects when the connection fails', async () => {
  const { stream, connecting } = startConnecting();

  stream.emit('error', new Error('ECONNREFUSED'));

  await expect(connecting).rejects.toThrow('ECONNREFUSED');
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
