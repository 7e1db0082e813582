import { claimTransactions } from './claimTransactions';

it.each([
  [1, 'stores it', () => Promise.resolve()],
  [0, 'is unreachable', () => Promise.reject(new Error('timeout'))],
])('finishes a transaction %i times when the server %s', async (expectedCallCount, _, submitTransaction) => {
  const finish = jest.fn(() => Promise.resolve());

  await Promise.allSettled([
    claimTransactions({ submitTransaction }, [{ signedTransaction: 'jws', finish }]),
  ]);

  expect(finish).toHaveBeenCalledTimes(expectedCallCount);
});
