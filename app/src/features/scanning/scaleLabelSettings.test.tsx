import { expectValue, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';
import { scanWithKeyboard } from '../../../test/support/saleInteractions';

beforeEach(async () => {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Settings');
  await pressButton('Scale labels');
});

it("reads a price with the base currency's decimals", async () => {
  await pressButton('Price');

  await expectValue('Price', '1,250');
});

it('previews a label from a keyboard scanner', async () => {
  await pressButton('Try a label from your scale');

  await scanWithKeyboard('2100123012503');

  await expectValue('Your label', '2100123012503');
});
