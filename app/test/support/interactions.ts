import { removeDirectionMarks } from '@retail/common/text';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

type TextMatch = string | RegExp;

/** Query options that ignore the invisible marks around dates, codes and signed numbers. */
export const TEXT_OPTIONS = { normalizer: (text: string) => removeDirectionMarks(text).trim() };

/** Every visible text in `scope`, without direction marks. */
export function listVisibleTexts(scope: Pick<typeof screen, 'queryAllByText'> = screen) {
  return scope
    .queryAllByText(/./)
    .map((text) => TEXT_OPTIONS.normalizer(text.children.filter((child) => typeof child === 'string').join('')));
}

function hasName(button, name: TextMatch) {
  const label = button.props.accessibilityLabel ?? '';
  const hasLabel = typeof name === 'string' ? label === name : name.test(label);
  return hasLabel || within(button).queryAllByText(name, TEXT_OPTIONS).length > 0;
}

/** The enabled button that has this label or contains this text. The last match wins, since a sheet renders last. */
function findButton(name: TextMatch) {
  return waitFor(() => {
    const match = screen.getAllByRole('button', { disabled: false }).findLast((element) => hasName(element, name));
    if (!match)
      throw new Error(`No enabled button: name=${name}, visibleTexts=${listVisibleTexts(screen).join(' | ')}`);
    return match;
  });
}

/** Activates a button without a touch, so it never counts as part of a double tap. */
export async function pressButton(name: TextMatch) {
  await fireEvent.press(await findButton(name));
}

let touchTimestampMs = 0;

/** Touches a button at (`x`, 0), `delayMs` of simulated time after the previous touch. */
export async function tapButton(name: TextMatch, { delayMs = 1000, x = 0 } = {}) {
  const button = await findButton(name);
  touchTimestampMs += delayMs;
  await fireEvent(button, 'pressIn', { nativeEvent: { timestamp: touchTimestampMs, pageX: x, pageY: 0 } });
  await fireEvent.press(button);
}

/** Presses one keypad key for each character of `keys`. */
export async function pressKeys(keys: string) {
  for (const key of keys) await fireEvent.press((await screen.findAllByLabelText(key)).at(-1));
}

export async function toggleSwitch(name: TextMatch) {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

export async function fillField(label: TextMatch, text: string) {
  await fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** The closed drawer is hidden from accessibility, so a plain query would miss every entry. */
export function queryDrawerEntry(name: TextMatch) {
  return screen.queryByRole('menuitem', { name, includeHiddenElements: true });
}

export async function openDrawerEntry(name: TextMatch) {
  await fireEvent.press(await screen.findByRole('menuitem', { name, disabled: false, includeHiddenElements: true }));
}

/** Emits `text` as a scan of the open camera. */
export async function scanBarcode(text: string) {
  await fireEvent(await screen.findByTestId('camera'), 'scan', text);
}

export async function returnFromBackground(session, minuteCount: number) {
  session.platform.clock.advanceBy(minuteCount * 60_000);
  await act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
}

/** The texts of every accessible group, such as a `ListRow`, that contains `label`. */
function listGroupTexts(label: TextMatch) {
  return screen.getAllByText(label, TEXT_OPTIONS).flatMap((element) => {
    let group = element.parent;
    while (group && !(group.type === 'View' && group.props.accessible)) group = group.parent;
    return group ? listVisibleTexts(within(group)) : [];
  });
}

/** Waits until the group with this label shows `expectedText`. Negative numbers start with `−` (U+2212). */
export async function expectValue(label: TextMatch, expectedText: string) {
  await waitFor(() => expect(listGroupTexts(label)).toContain(expectedText));
}
