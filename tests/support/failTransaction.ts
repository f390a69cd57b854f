import { DomainError } from '@soleira/domain';

/** Makes the server's transaction number `failingIndex`, counted from now and from 0, not commit. */
export function failTransaction({ firestore }, failingIndex) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let transactionCount = 0;

  firestore.runTransaction = (execute) => {
    const index = transactionCount++;
    return runTransaction(async (transaction) => {
      const result = await execute(transaction);
      if (index === failingIndex) {
        throw new DomainError('server_busy', `Injected failure of transaction ${index}`);
      }
      return result;
    });
  };
}
