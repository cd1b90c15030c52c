import { getMasterRecord, type Session } from '@retail/core/services/framework';
import type { SetupInput } from '@retail/core/services/startup';
import { OWNER_PIN, setUpTestShop } from '@retail/core/test/testShop';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Language } from '../../src/i18n/createI18n';
import type { AppPlatform } from '../../src/platform/appPlatform';
import { createTestPlatform } from './createTestPlatform';
import { pressButton, pressKeys } from './interactions';

/** The owner's session in a new shop, for arranging data with the fixtures of `@retail/core/test/fixtures`. */
export function createAppSession(setup: Partial<SetupInput> = {}) {
  return setUpTestShop(createTestPlatform(), setup);
}

export async function launchApp(platform: AppPlatform, language: Language = 'en') {
  await platform.secureStorage.setItem('preferences', JSON.stringify({ language }));
  await render(<App platform={platform} />);
}

export async function unlockApp(userName: string, pin: string) {
  await pressButton(userName);
  await pressKeys(pin);
  await pressButton('Unlock');
}

/** Launches the app in English and unlocks it as the session's user. The app opens its own database connections. */
export async function launchUnlockedApp(session: Session & { platform: AppPlatform }, pin = OWNER_PIN) {
  const user = await getMasterRecord(session.database.reader, 'user', session.userId);
  await launchApp(session.platform);
  await unlockApp(user.name, pin);
  await screen.findByLabelText('Menu');
}
