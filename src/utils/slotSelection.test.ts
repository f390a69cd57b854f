import { HOUR_MS, listSlotStarts } from '@soleira/domain';

import { toggleSlot } from './slotSelection';

function buildInterval(startHour, endHour) {
  return { startsAt: startHour * HOUR_MS, endsAt: endHour * HOUR_MS };
}

function tapSlots(startHours, { takenHour } = {}) {
  const freeSlotStarts = new Set(listSlotStarts(buildInterval(0, 24)));
  freeSlotStarts.delete(takenHour * HOUR_MS);
  return startHours.reduce(
    (selection, hour) => toggleSlot(selection, buildInterval(hour, hour + 0.5), freeSlotStarts),
    null
  );
}

describe('toggleSlot', () => {
  it.each([
    ['selects one slot', [14], [14, 14.5]],
    ['extends to a later slot', [14, 16], [14, 16.5]],
    ['extends to the slot just before', [14, 13.5], [13.5, 14.5]],
    ['extends to exactly 8 h', [9, 16.5], [9, 17]],
    ['restarts at any other earlier slot', [14, 13], [13, 13.5]],
    ['deselects the first slot', [14, 16, 14], [14.5, 16.5]],
    ['deselects the last slot', [14, 16, 16], [14, 16]],
    ['ends at a slot in the middle', [14, 16, 15], [14, 15.5]],
  ])('%s', (_title, tappedHours, expectedHours) => {
    expect(tapSlots(tappedHours)).toEqual(buildInterval(...expectedHours));
  });

  it('clears a selection of one slot', () => {
    expect(tapSlots([14, 14])).toBeNull();
  });

  it('restarts instead of crossing a taken slot', () => {
    expect(tapSlots([14, 16], { takenHour: 15 })).toEqual({
      ...buildInterval(16, 16.5),
      restartReason: 'unavailable',
    });
  });

  it('restarts instead of exceeding 8 h', () => {
    expect(tapSlots([9, 17])).toEqual({ ...buildInterval(17, 17.5), restartReason: 'too_long' });
  });

  it('drops the restart reason at the next tap', () => {
    expect(tapSlots([9, 17, 18])).toEqual(buildInterval(17, 18.5));
  });
});
