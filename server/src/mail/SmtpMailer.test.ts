import { expect, it } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer';
import { SmtpMailer } from './SmtpMailer';

function sendCode(smtpUrl, language) {
  const mailer = new SmtpMailer({ smtpUrl, from: 'Shop <login@example.com>' });
  return mailer.sendLoginCode({ email: 'owner@example.com', code: '012345', language });
}

it.each([
  { language: 'ar', expected: 'رمز الدخول الخاص بك:\n\n012345' },
  { language: 'en', expected: 'Your sign-in code is:\n\n012345' },
])('sends the code in $language', async ({ language, expected }) => {
  const { smtpUrl, messages } = await startSmtpServer();

  await sendCode(smtpUrl, language);

  expect(messages).toEqual([
    { from: 'login@example.com', to: ['owner@example.com'], body: expect.stringContaining(expected) },
  ]);
});

it('rejects when the server refuses the recipient', async () => {
  const { smtpUrl } = await startSmtpServer({
    onRcptTo: (_address, _session, reply) => reply(new Error('No such user')),
  });

  await expect(sendCode(smtpUrl, 'en')).rejects.toThrow('No such user');
});
