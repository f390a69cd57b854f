import { navigateToManagerArea } from './managerArea';
import { createTestPhone } from './testPhone';
import { emulator } from './testProject';
import { insertDoor, insertGrant, insertMember, insertSpace } from '../../dev/fixtures/documents';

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
  await navigateToManagerArea(/& access/);
  return { phone, space, member };
}

export async function countSmsMessages(phone) {
  const query = emulator.firestore.collection('devSmsMessages').where('phone', '==', phone);
  return (await query.get()).size;
}
