import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { ModelClient } from '../src/ai/ModelClient';

/** Starts an OpenAI-compatible endpoint on loopback that answers with `sendReply(response)`. */
export async function startMockModel(sendReply) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    sendReply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  return {
    requests,
    modelClient: new ModelClient({ baseUrl, apiKey: 'test-key', modelName: 'test-model', concurrency: 4 }),
  };
}

export function replyWithText(content, finishReason = 'stop') {
  return (response) =>
    response
      .setHeader('content-type', 'application/json')
      .end(JSON.stringify({ choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] }));
}

export function replyWithJson(value, finishReason = 'stop') {
  return replyWithText(JSON.stringify(value), finishReason);
}

export function listModelFailures(validReply) {
  return [
    { failure: 'status 503', sendReply: (response) => response.writeHead(503).end() },
    { failure: 'a hang', sendReply: () => {} },
    {
      failure: 'a hang after the headers',
      sendReply: (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
    },
    { failure: 'a reply that reached max_tokens', sendReply: replyWithJson(validReply, 'length') },
    { failure: 'truncated JSON', sendReply: replyWithText(JSON.stringify(validReply).slice(0, -5)) },
    { failure: 'text that is not JSON', sendReply: replyWithText('Sorry') },
    { failure: 'JSON of another schema', sendReply: replyWithJson({ lines: 3 }) },
  ];
}
