import { roomRequestSchemas } from './api';

const REQUEST = {
  requestId: 'request-1',
  spaceId: 'space-1',
  roomId: 'room-1',
  name: 'Ipê Room',
  capacity: 8,
  resources: [],
  creditsPerHour: 1,
};

describe.each(['createRoom', 'updateRoom'])('the request schema of %s', (name) => {
  it.each([{ capacity: 1 }, { capacity: 100 }, { creditsPerHour: 0 }])('accepts %j', (fields) => {
    expect(roomRequestSchemas[name].isValidSync({ ...REQUEST, ...fields })).toBe(true);
  });

  it.each([
    { name: '  ' },
    { name: null },
    { capacity: 0 },
    { capacity: 101 },
    { creditsPerHour: -1 },
    { creditsPerHour: 0.5 },
    { resources: [' '] },
  ])('refuses %j', (fields) => {
    expect(roomRequestSchemas[name].isValidSync({ ...REQUEST, ...fields })).toBe(false);
  });
});
