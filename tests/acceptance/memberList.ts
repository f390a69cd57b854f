import { insertDoor, insertGrant, insertMember, insertSpace } from '../../dev/fixtures/documents';
import { createTestPhone, emulator, press } from '../support/testPhone';

/** Opens the member list as the manager of a space where Bruno Lima has a key to the entrance. */
export async function openMemberList(spaceFields = {}) {
  const space = await insertSpace(emulator, spaceFields);
  const [manager, member, entrance] = await Promise.all([
    insertMember(emulator, space, { displayName: 'Marina Costa', role: 'manager' }),
    insertMember(emulator, space, { displayName: 'Bruno Lima' }),
    insertDoor(emulator, space, { isEntrance: true }),
    insertDoor(emulator, space, { name: 'Garden gate' }),
  ]);
  await insertGrant(emulator, member, entrance);
  const phone = createTestPhone();

  await phone.startAppAs(manager);
  await press('Settings', 'tab');
  await press(/Manager area/);
  await press(/& access/);
  return { phone, space, member };
}

async function listDocuments(query) {
  const { docs } = await query.get();
  return docs.map((document) => document.data());
}

export function listSpaceDocuments(collectionName, space, field, value) {
  return listDocuments(
    emulator.collections[collectionName].where('spaceId', '==', space.id).where(field, '==', value)
  );
}

export async function countSmsMessages(phone) {
  const query = emulator.firestore.collection('devSmsMessages').where('phone', '==', phone);
  return (await listDocuments(query)).length;
}
