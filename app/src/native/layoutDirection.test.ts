import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';
import { applyLayoutDirection } from './layoutDirection';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => jest.clearAllMocks());

it('restarts a left-to-right app as right to left', () => {
  applyLayoutDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(Restart.restart).toHaveBeenCalledTimes(1);
});

it('does not restart when the direction already matches', () => {
  applyLayoutDirection('ltr');

  expect(Restart.restart).not.toHaveBeenCalled();
});

it("stops the phone's language from mirroring an English app", () => {
  applyLayoutDirection('ltr');

  expect(allowRtl).toHaveBeenCalledWith(false);
});
