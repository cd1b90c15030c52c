import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PreferencesContext } from '../hooks/usePreferences';
import { ScreenVisibilityContext } from '../hooks/useServiceQuery';
import { createI18n } from '../i18n/createI18n';
import { Sheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

async function pressBackWithSheet({ isScreenVisible }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = jest.fn();
  await render(
    <PreferencesContext value={{ direction: 'ltr' }}>
      <I18nextProvider i18n={createI18n('en')}>
        <PaperProvider>
          <ScreenVisibilityContext value={isScreenVisible}>
            <Sheet title="Discount" onDismiss={onDismiss} />
          </ScreenVisibilityContext>
        </PaperProvider>
      </I18nextProvider>
    </PreferencesContext>,
  );
  const [, handleBack] = addEventListener.mock.lastCall;
  return { isHandled: await act(handleBack), dismissCount: onDismiss.mock.calls.length };
}

it("closes on Android's back button", async () => {
  expect(await pressBackWithSheet({ isScreenVisible: true })).toEqual({ isHandled: true, dismissCount: 1 });
});

it('ignores the back button while its screen is covered', async () => {
  expect(await pressBackWithSheet({ isScreenVisible: false })).toEqual({ isHandled: false, dismissCount: 0 });
});
