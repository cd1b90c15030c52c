import { expect, it } from 'vitest';
import { listModelFailures, replyWithJson, startMockModel } from '../../test/mockModel';
import { signInAndActivate, startTestServer } from '../../test/testServer';
import { ModelAssistant } from './ModelAssistant';

const REPLY = { answer: 'انتظر دقيقة.', articleIds: ['pinLock', 'invented'] };

async function askModel(sendReply, settings = {}) {
  const { modelClient, requests } = await startMockModel(sendReply);
  const { client } = await signInAndActivate(
    await startTestServer({ assistant: new ModelAssistant(modelClient), settings }),
  );
  const { body } = await client.post('/assist').send({ question: 'التطبيق اتقفل', screen: 'Home' });
  return { body, requests };
}

async function readModelInput() {
  const { requests } = await askModel(replyWithJson(REPLY));
  return JSON.parse(requests[0].body.messages[1].content);
}

it('returns the answer with only the articles that the model was given', async () => {
  const { body } = await askModel(replyWithJson(REPLY));

  expect(body).toEqual({ answer: 'انتظر دقيقة.', articleIds: ['pinLock'] });
});

it('sends the question with its screen', async () => {
  expect(await readModelInput()).toMatchObject({ question: 'التطبيق اتقفل', screen: 'Home' });
});

it('sends the best excerpt first', async () => {
  expect((await readModelInput()).excerpts[0].text).toContain('60 ثانية');
});

it.each(listModelFailures(REPLY))('responds with busy after $failure', async ({ sendReply }) => {
  const { body } = await askModel(sendReply, { ASSIST_TIMEOUT_MS: 500 });

  expect(body).toEqual({ error: 'busy' });
});
