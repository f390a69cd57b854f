import { createLogScenario } from './logScenario';
import {
  insertMember,
  insertShare,
  insertSpace,
  insertUser,
} from '../../../dev/fixtures/documents';

describe('getPeople', () => {
  it("returns a member's name as the manager entered it, not the profile's", async () => {
    const { server, member, callAsManager } = await createLogScenario();
    await server.collections.users.doc(member.userId).update({ displayName: 'Aninha' });

    const { people } = await callAsManager('getPeople', { userIds: [member.userId] });

    expect(people).toEqual([{ userId: member.userId, name: 'Ana Souza', phone: member.phone }]);
  });

  it('names a guest who accepted one of several invitations', async () => {
    const { server, grant, callAsManager } = await createLogScenario();
    const guest = await insertUser(server, { displayName: 'Gabriel Rocha' });
    await insertShare(server, grant, guest, { id: 'a', status: 'pending' });
    await insertShare(server, grant, guest, { id: 'b' });
    await insertShare(server, grant, guest, { id: 'c', status: 'pending' });

    const { people } = await callAsManager('getPeople', { userIds: [guest.userId] });

    expect(people).toMatchObject([{ name: 'Gabriel Rocha' }]);
  });

  it('returns only the number of a guest who has not accepted', async () => {
    const { server, grant, callAsManager } = await createLogScenario();
    const guest = await insertUser(server);
    await insertShare(server, grant, guest, { status: 'pending' });

    const { people } = await callAsManager('getPeople', { userIds: [guest.userId] });

    expect(people).toMatchObject([{ name: '', phone: guest.phone }]);
  });

  it("reveals nothing about another space's member", async () => {
    const { server, callAsManager } = await createLogScenario();
    const { userId } = await insertMember(server, await insertSpace(server));

    const { people } = await callAsManager('getPeople', { userIds: [userId] });

    expect(people).toEqual([{ userId, name: '', phone: '' }]);
  });
});
