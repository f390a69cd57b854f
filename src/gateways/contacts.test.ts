import { Contact } from 'expo-contacts';

import { nativeContacts } from './contacts';

jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() } }));

describe('nativeContacts.pickContactPhones', () => {
  it('returns the numbers as saved, without entries that have none', async () => {
    const phones = [{ id: '1', number: '(11) 98765-4321' }, { id: '2' }];
    Contact.presentPicker.mockResolvedValue({ getPhones: async () => phones });

    expect(await nativeContacts.pickContactPhones()).toEqual(['(11) 98765-4321']);
  });

  it('returns null when the user cancels', async () => {
    Contact.presentPicker.mockResolvedValue(null);

    expect(await nativeContacts.pickContactPhones()).toBeNull();
  });
});
