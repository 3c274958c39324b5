import { ApiError, UNREACHABLE } from '@/api/ApiError';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { useForm } from './useForm';

const schema = z.object({ name: z.string().trim().min(3, 'Too short.'), bid: z.int().max(9, 'Too high.') });

function renderForm(options) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const { result, rerender } = renderHook((initial) => useForm({ initial, schema, ...options }), {
    initialProps: { name: 'Asha', bid: 1 },
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
  return {
    form: () => result.current,
    set: (changes) => act(() => result.current.set(changes)),
    submit: () => act(() => result.current.submit()),
    rerender,
  };
}

test('shows each error at its field until that field is changed, and sends nothing', () => {
  const send = jest.fn();
  const { form, set, submit } = renderForm({ send });
  set({ name: 'A', bid: 10 });
  submit();
  expect(form().errors).toEqual({ name: 'Too short.', bid: 'Too high.' });
  set({ bid: 5 });
  expect(form().errors).toEqual({ name: 'Too short.' });
  expect(send).not.toHaveBeenCalled();
});

test('follows its initial values until it is edited', () => {
  const { form, set, rerender } = renderForm({});
  rerender({ name: 'Dev', bid: 1 });
  set({ bid: 2 });
  rerender({ name: 'Zoya', bid: 1 });
  expect(form()).toMatchObject({ values: { name: 'Dev', bid: 2 }, isDirty: true });
});

test('keeps what was typed through failures, and is clean once saved', async () => {
  const taken = { code: 'taken', message: 'Taken.', fields: { name: 'Taken.' } };
  const send = jest
    .fn(async (values) => values)
    .mockRejectedValueOnce(new ApiError('refused', taken))
    .mockRejectedValueOnce(new ApiError('offline', UNREACHABLE));
  const onDone = jest.fn();
  const { form, set, submit } = renderForm({ send, onDone });
  set({ name: ' Meera ' });

  submit();
  await waitFor(() => expect(form()).toMatchObject({ errors: { name: 'Taken.' }, message: undefined }));
  submit();
  await waitFor(() => expect(form().message).toBe(UNREACHABLE.message));
  submit();
  await waitFor(() => expect(form()).toMatchObject({ isSaved: true, isDirty: false }));
  expect(onDone).toHaveBeenCalledWith({ name: 'Meera', bid: 1 });
});
