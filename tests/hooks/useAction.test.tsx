import { act } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { ApiError, NetworkError } from '../../src/api/errors';
import { useAction } from '../../src/hooks/useAction';
import { renderScreenHook } from '../support/render';

async function runFailingAction(error) {
  const view = await renderScreenHook(function useFormAction() {
    const form = useForm({ defaultValues: { name: '' } });
    return { form, ...useAction(() => Promise.reject(error), { form }) };
  });
  await act(() => view.result.current.run());
  return view;
}

const buildFieldError = (fields) =>
  new ApiError({ code: 'invalid', message: 'Check it.', fields }, 422);

it('ignores a second call while the first is pending', async () => {
  const action = jest.fn(async () => {});
  const { result } = await renderScreenHook(() => useAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

it('opens Subscription with the reason after plan_limit', async () => {
  const { navigations } = await runFailingAction(
    new ApiError({ code: 'plan_limit', message: 'One site only.' }, 403),
  );

  expect(navigations).toEqual([{ name: 'Subscription', params: { reason: 'One site only.' } }]);
});

it('puts a server error on its field', async () => {
  const { result } = await runFailingAction(buildFieldError({ name: 'Too long.' }));

  expect(result.current.form.getFieldState('name').error.message).toBe('Too long.');
});

it('adds the error of a field that the form lacks to the message', async () => {
  const { result } = await runFailingAction(buildFieldError({ date: 'In the future.' }));

  expect(result.current.errorMessage).toBe('Check it. In the future.');
});

it('words a network error for the user', async () => {
  const { result } = await runFailingAction(new NetworkError('POST /sites failed'));

  expect(result.current.errorMessage).toMatch(/^The server could not be reached/);
});
