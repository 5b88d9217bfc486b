import { ProviderError } from './ProviderError.js';
import { retryTransientErrors } from './retryTransientErrors.js';

test('an exhausted daily quota is not retried', async () => {
  const error = new ProviderError({ kind: 'rateLimited', retryAfterMs: 3_600_000 });
  const operation = jest.fn().mockRejectedValue(error);

  await expect(retryTransientErrors(operation, jest.fn())).rejects.toBe(error);
  expect(operation).toHaveBeenCalledTimes(1);
});
