import { DomainError } from '@soleira/domain';
import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { useAction } from './useAction';
import { createI18n } from '../config/i18n';
import { showToast } from '../utils/showToast';

jest.mock('../utils/showToast');
afterEach(() => showToast.mockClear());

async function startAction() {
  const i18n = await createI18n('en');
  let rejectRequest;
  const sendRequest = () => new Promise((_resolve, reject) => (rejectRequest = reject));
  const { result, unmount } = renderHook(() => useAction(sendRequest), {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
  act(() => result.current.run());

  const error = new DomainError('slot_taken', 'Slot 1 is taken');
  return { result, unmount, failRequest: () => act(async () => rejectRequest(error)) };
}

describe('useAction', () => {
  it('leaves a failure to the screen while it is open', async () => {
    const { result, failRequest } = await startAction();

    await failRequest();

    expect(result.current.errorMessage).toBe('Slot just taken');
    expect(showToast).not.toHaveBeenCalled();
  });

  it('shows a failure in a toast after the user has left the screen', async () => {
    const { unmount, failRequest } = await startAction();
    unmount();

    await failRequest();

    expect(showToast).toHaveBeenCalledWith(
      'Your last action didn’t finish. Slot just taken',
      'error'
    );
  });
});
