import { ApiError } from '@retail/common/api';
import {
  activateTestShop,
  ACTIVE_LICENSE,
  connectFakeServer,
  signInToFakeServer,
} from '@retail/core/test/licenseFixtures';
import { screen } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

function buildUnpaidLicense(status: string, refusalReason: string | null = null) {
  return { ...ACTIVE_LICENSE, state: 'trial', payment: { reference: 'K7', status, refusalReason } };
}

async function openActivation(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Settings');
  await pressButton('Activation');
}

async function requestCode() {
  await fillField('E-mail address', 'owner@example.com');
  await pressButton('Send the code');
}

it('says "Try later" in a build without a server', async () => {
  await openActivation(await createAppSession());

  await requestCode();

  expect(await screen.findByText(/Try later/)).toBeOnTheScreen();
});

it('shows a wrong code at its field', async () => {
  const session = await createAppSession();
  connectFakeServer(session, { signIn: () => Promise.reject(new ApiError('wrongCode', { remainingAttempts: 4 })) });
  await openActivation(session);
  await requestCode();

  await fillField('Code', '١٢٣٤٥٦');
  await pressButton('Sign in');

  expect(await screen.findByText('The code is wrong. Attempts left: 4.')).toBeOnTheScreen();
});

describe('after a refused payment', () => {
  beforeEach(async () => {
    const session = await createAppSession();
    await signInToFakeServer(session, { getLicense: () => buildUnpaidLicense('refused', 'Insufficient funds') });
    await openActivation(session);
  });

  it('shows the reason', async () => {
    expect(await screen.findByText('The payment was refused: Insufficient funds')).toBeOnTheScreen();
  });

  it('continues the trial', async () => {
    await screen.findByText(/The payment was refused/);

    expect(await screen.findByText('Time left: 30 days')).toBeOnTheScreen();
  });
});

describe('the payment page', () => {
  let server;
  beforeEach(async () => {
    const session = await createAppSession();
    server = await signInToFakeServer(session, {
      getLicense: () => buildUnpaidLicense('pending'),
      createPayment: () => ({ reference: 'K7', paymentUrl: 'https://pay.test/K7', allowedOrigin: 'https://pay.test' }),
    });
    await openActivation(session);
    await pressButton('Open the payment page');
  });

  it("is limited to the provider's origin", async () => {
    expect(await screen.findByTestId('web-view')).toHaveProp('allowedOrigins', ['https://pay.test']);
  });

  it('is followed by activation once the server reports the payment', async () => {
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Check now', busy: false });
    server.handlers.getLicense = () => ACTIVE_LICENSE;

    await pressButton('Refresh');

    expect(await screen.findByText('Activated')).toBeOnTheScreen();
    await expectValue('Invoices read', '3 of 200');
  });
});

it('returns to the sign-in form after signing out', async () => {
  const session = await createAppSession();
  await signInToFakeServer(session);
  await openActivation(session);

  await pressButton('Sign out');
  await screen.findByText('Sign out on this phone?');
  await pressButton('Sign out');

  expect(await screen.findByText('Owner sign-in')).toBeOnTheScreen();
});

it('opens activation from a feature that requires it', async () => {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Read an invoice');

  await pressButton('Activate the app');

  expect(await screen.findByText('Trial version')).toBeOnTheScreen();
});

it('asks for a licence check, not for activation, after the offline grace period', async () => {
  const session = await createAppSession();
  await activateTestShop(session, { verifiedAt: Date.parse('2027-03-01') });
  await launchUnlockedApp(session);

  await openDrawerEntry('Read an invoice');

  expect(await screen.findByText('The activation needs a check')).toBeOnTheScreen();
});

it('activates a phone that a paid subscription does not cover, without a payment', async () => {
  const session = await createAppSession();
  const license = { ...ACTIVE_LICENSE, isDeviceRegistered: false };
  await signInToFakeServer(session, {
    getLicense: () => license,
    registerDevice() {
      license.isDeviceRegistered = true;
      return { token: 'device-token', expiresAt: '2030-01-01T00:00:00.000Z' };
    },
  });
  await openActivation(session);
  await screen.findByText('The subscription has room for this phone. Add it to activate it.');

  await pressButton('Add this phone');

  expect(await screen.findByText('Activated')).toBeOnTheScreen();
});

it('offers a check instead of a renewal after 30 days offline', async () => {
  const session = await createAppSession();
  const server = await signInToFakeServer(session);
  server.handlers.getLicense = () => Promise.reject(new ApiError('busy'));
  session.platform.clock.setLocalTime('2027-06-01T08:00');
  await openActivation(session);
  await screen.findByText(/The service is busy/);
  server.handlers.getLicense = () => ACTIVE_LICENSE;

  await pressButton('Check now');

  expect(await screen.findByText('Activated')).toBeOnTheScreen();
});
