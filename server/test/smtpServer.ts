import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export async function startSmtpServer(options = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const [headers, ...paragraphs] = (await text(stream)).split('\r\n\r\n');
      const body = Buffer.from(paragraphs.join('\n\n'), headers.includes('base64') ? 'base64' : 'utf8')
        .toString()
        .replaceAll('\r\n', '\n');
      messages.push({ from: envelope.mailFrom.address, to: envelope.rcptTo.map(({ address }) => address), body });
      accept();
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, messages };
}
