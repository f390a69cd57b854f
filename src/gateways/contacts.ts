import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { createExpoPermission, type Permission } from './permission';

export interface ContactsGateway {
  permission: Permission;
  /** Returns the chosen contact's numbers as saved, or null if the user cancels. */
  pickContactPhones(): Promise<string[] | null>;
}

export const nativeContacts: ContactsGateway = {
  permission: createExpoPermission(getPermissionsAsync, requestPermissionsAsync),
  async pickContactPhones() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const phones = await contact.getPhones();
    return phones.flatMap((phone) => phone.number ?? []);
  },
};
