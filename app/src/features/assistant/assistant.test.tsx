import { ApiError } from '@retail/common/api';
import { GUIDE_ARTICLES } from '@retail/common/guide';
import { signInToFakeServer } from '@retail/core/test/licenseFixtures';
import { screen } from '@testing-library/react-native';
import { fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

const [ARTICLE] = GUIDE_ARTICLES;
const RESPONSE = { answer: 'افتح شاشة البيع.', articleIds: [ARTICLE.id, 'articleOfNewerVersion'] };

async function openAssistant(assist: () => unknown = () => RESPONSE) {
  const session = await createAppSession();
  await signInToFakeServer(session, { assist });
  await launchUnlockedApp(session);
  await openDrawerEntry('Assistant');
  return session;
}

async function askQuestion() {
  await fillField('Your question', 'كيف أبيع؟');
  await pressButton('Send');
}

it('shows the answer with a link to the article that it used', async () => {
  await openAssistant();

  await askQuestion();

  expect(await screen.findByText('افتح شاشة البيع.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ARTICLE.en.title })).toBeOnTheScreen();
});

it('retries a question after a busy error', async () => {
  await openAssistant(jest.fn().mockRejectedValueOnce(new ApiError('busy')).mockResolvedValue(RESPONSE));
  await askQuestion();
  await screen.findByText('The service is busy. Try again in a moment.');

  await pressButton('Try again');

  expect(await screen.findByText('افتح شاشة البيع.')).toBeOnTheScreen();
});

it('does not send a question of more than 2,000 characters', async () => {
  await openAssistant();

  await fillField('Your question', 'س'.repeat(2001));

  expect(await screen.findByText('Shorten the question to 2000 characters. It has 2001.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('shows "Needs internet" when the connection drops', async () => {
  const session = await openAssistant();

  session.platform.network.setState({ isOnline: false });

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
});
