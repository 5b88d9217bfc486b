import { GrpcStatus } from 'firebase-admin/firestore';

import { createTestServer } from '../support/functions.js';

test('a transaction that the emulator closed is retried', async () => {
  const { firestore } = createTestServer();
  const emulatorError = Object.assign(new Error('Transaction is invalid or closed.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  const update = jest.fn().mockRejectedValueOnce(emulatorError).mockResolvedValue('committed');

  await expect(firestore.runTransaction(update)).resolves.toBe('committed');
});
