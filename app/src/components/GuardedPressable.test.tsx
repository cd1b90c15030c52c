import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { pressButton, tapButton } from '../../test/support/interactions';
import { PreferencesContext } from '../hooks/usePreferences';
import { createI18n } from '../i18n/createI18n';
import { Button } from './Button';
import { KeypadKey } from './Keypad';

let pressedLabels;

function Buttons() {
  const [label, setLabel] = useState('Count');
  return (
    <>
      <Button
        label={label}
        onPress={() => {
          pressedLabels.push(label);
          setLabel('Close');
        }}
      />
      <Button label="Add" onPress={() => pressedLabels.push('Add')} />
      <KeypadKey label="1" onPress={() => pressedLabels.push('1')} />
      <KeypadKey label="2" onPress={() => pressedLabels.push('2')} />
    </>
  );
}

beforeEach(async () => {
  pressedLabels = [];
  await render(
    <PreferencesContext value={{ direction: 'ltr' }}>
      <I18nextProvider i18n={createI18n('en')}>
        <PaperProvider>
          <Buttons />
        </PaperProvider>
      </I18nextProvider>
    </PreferencesContext>,
  );
});

it('ignores a tap within 500 ms on the button that replaced the first', async () => {
  await tapButton('Count');
  await tapButton('Close', { delayMs: 499 });

  expect(pressedLabels).toEqual(['Count']);
});

it('ignores a tap within 500 ms on another button at nearly the same point', async () => {
  await tapButton('Count');
  await tapButton('Add', { delayMs: 100, x: 20 });

  expect(pressedLabels).toEqual(['Count']);
});

it('does not extend the interval after an ignored tap', async () => {
  await tapButton('Count');
  await tapButton('Close', { delayMs: 300 });
  await tapButton('Close', { delayMs: 200 });

  expect(pressedLabels).toEqual(['Count', 'Close']);
});

it('accepts an immediate tap on an adjacent button', async () => {
  await tapButton('Count');
  await tapButton('Add', { delayMs: 100, x: 48 });

  expect(pressedLabels).toEqual(['Count', 'Add']);
});

it('accepts immediate taps on the same button', async () => {
  await tapButton('Add');
  await tapButton('Add', { delayMs: 100 });

  expect(pressedLabels).toEqual(['Add', 'Add']);
});

it('accepts immediate taps on the adjacent edges of two keys', async () => {
  await tapButton('1');
  await tapButton('2', { delayMs: 100, x: 10 });

  expect(pressedLabels).toEqual(['1', '2']);
});

it('accepts an activation without a touch directly after a tap', async () => {
  await tapButton('Count');
  await pressButton('Close');

  expect(pressedLabels).toEqual(['Count', 'Close']);
});
