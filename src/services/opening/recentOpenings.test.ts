import { mergeRecentOpenings } from './recentOpenings';

it("replaces a queued event with the server's event of the same attempt", () => {
  const openings = mergeRecentOpenings(
    [{ attemptId: 'attempt-1', result: 'opened', at: 1 }],
    [{ attemptId: 'attempt-1', result: 'timeout', at: 2 }]
  );

  expect(openings).toMatchObject([{ result: 'opened', isQueued: false }]);
});

it('returns the 10 newest openings, newest first', () => {
  const events = Array.from({ length: 11 }, (_, at) => ({ attemptId: `attempt-${at}`, at }));

  const openings = mergeRecentOpenings(events.slice(0, 10), events.slice(10));

  expect(openings.map(({ at }) => at)).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
});
