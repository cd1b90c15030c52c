import { addUser } from '@retail/core/test/fixtures';
import { signInToFakeServer } from '@retail/core/test/licenseFixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { fillField, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp } from '../../../test/support/launchApp';

const SEARCH_LABEL = 'What do you want to do?';
const EXPENSES_TITLE = 'Daily and recurring expenses';

async function openGuide() {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Guide');
}

describe('guide', () => {
  it('finds an article by a word that is not in its title', async () => {
    await openGuide();

    await fillField(SEARCH_LABEL, 'salary');

    expect(await screen.findByText(EXPENSES_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Setting up your shop')).toBeNull();
  });

  it('offers the assistant when no article matches', async () => {
    await openGuide();

    await fillField(SEARCH_LABEL, 'zzzz');

    expect(await screen.findByRole('button', { name: 'Ask the assistant' })).toBeOnTheScreen();
  });

  it("opens an article's screen", async () => {
    await openGuide();
    await pressButton(EXPENSES_TITLE);

    await pressButton('Open “Expenses”');

    expect(await screen.findByText('No expenses in this period')).toBeOnTheScreen();
  });

  it('hides the buttons of screens that the user may not open', async () => {
    const cashier = await addUser(await createAppSession(), 'cashier', { pin: '5678', permissions: [] });
    await launchUnlockedApp(cashier, '5678');
    await openDrawerEntry('Guide');

    await pressButton(EXPENSES_TITLE);

    expect(await screen.findByText('Who can do this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Open “|Ask the assistant/ })).toBeNull();
  });
});

describe('help action', () => {
  it('returns to a form with its input', async () => {
    await launchUnlockedApp(await createAppSession());
    await pressButton('Add your first item');
    await fillField('Name', 'Rice');
    await pressButton('Help');
    await screen.findByRole('heading', { name: 'Adding items, units and groups' });

    await pressButton('Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rice');
  });

  it('tells the assistant which screen the user came from', async () => {
    const session = await createAppSession();
    const assist = jest.fn().mockResolvedValue({ answer: 'اضغط يساوي.', articleIds: [] });
    await signInToFakeServer(session, { assist });
    await launchUnlockedApp(session);
    await openDrawerEntry('Calculator');
    await pressButton('Help');
    await pressButton('Ask the assistant');

    await fillField('Your question', 'ما هذا؟');
    await pressButton('Send');

    await screen.findByText('اضغط يساوي.');
    expect(JSON.parse(assist.mock.lastCall[0].body)).toEqual({ question: 'ما هذا؟', screen: 'Calculator' });
  });

  it('becomes a link below the title in a narrow header', async () => {
    await launchApp(createTestPlatform());
    const title = await screen.findByRole('heading', { name: 'Retail Accounting' });
    const titleRow = title.parent.parent;

    await fireEvent(titleRow, 'layout', { nativeEvent: { layout: { width: 168 } } });

    expect(screen.getByText('Help')).toBeOnTheScreen();
  });

  it('opens the setup article on the setup screen', async () => {
    await launchApp(createTestPlatform());

    await pressButton('Help');

    expect(await screen.findByRole('heading', { name: 'Setting up your shop' })).toBeOnTheScreen();
  });

  it('opens the recovery article on the crash screen', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const { platform, database } = await createAppSession();
    await database.close();
    await platform.secureStorage.removeItem('databaseKey.shop.db');
    await launchApp(platform);

    await pressButton('Help');

    expect(await screen.findByRole('heading', { name: 'The app does not open' })).toBeOnTheScreen();
  });

  it('opens the forgotten PIN article on the lock screen', async () => {
    await launchApp((await createAppSession()).platform);

    await pressButton('Help');

    expect(await screen.findByRole('heading', { name: 'A forgotten PIN' })).toBeOnTheScreen();
  });
});
