import { ConfirmationRequiredError } from '@retail/core/domain';
import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { useCommand } from './useCommand';
import { DialogsContext } from './useDialogs';
import { SessionContext } from './useSession';

async function renderCommand(command, options) {
  const dialogs = { requestApproval: jest.fn().mockResolvedValue(null), showError: jest.fn(), showNotice: jest.fn() };
  const i18n = createI18n('en');
  const { result } = await renderHook(() => useCommand(command, options), {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <SessionContext value={{}}>
          <DialogsContext value={dialogs}>{children}</DialogsContext>
        </SessionContext>
      </I18nextProvider>
    ),
  });
  return { runCommand: result.current.runCommand, dialogs };
}

describe('an exception in onSuccess', () => {
  function onSuccess() {
    throw new Error('Navigation failed');
  }

  beforeEach(() => void jest.spyOn(console, 'error').mockImplementationOnce(() => undefined));

  it('is not reported as a failure of the command', async () => {
    const onError = jest.fn();
    const { runCommand } = await renderCommand(async () => 'posted', { onSuccess, onError });

    await act(async () => runCommand());

    expect(onError).not.toHaveBeenCalled();
  });

  it('tells the user that the entry is recorded', async () => {
    const { runCommand, dialogs } = await renderCommand(async () => 'posted', { onSuccess });

    await act(async () => runCommand());

    expect(dialogs.showNotice.mock.calls).toMatchObject([[{ title: 'That went through' }]]);
  });
});

it('runs once for a double tap', async () => {
  const command = jest.fn().mockResolvedValue('posted');
  const { runCommand } = await renderCommand(command, {});

  await act(async () => {
    runCommand();
    runCommand();
  });

  expect(command).toHaveBeenCalledTimes(1);
});

it('shows no error when the user declines a confirmation', async () => {
  const command = jest.fn().mockRejectedValue(new ConfirmationRequiredError('backdating', {}));
  const { runCommand, dialogs } = await renderCommand(command, {});

  await act(async () => runCommand());

  expect(dialogs.requestApproval).toHaveBeenCalledTimes(1);
  expect(dialogs.showError).not.toHaveBeenCalled();
});
