import { listSpaceDocuments } from './listSpaceDocuments';
import { navigateToManagerArea } from './managerArea';
import { createRoomScenarioAt } from './roomScenario';
import { insertMember } from '../../dev/fixtures/documents';

/** The room scenario on Tuesday 2 March 2027 at 09:00, with the manager Marina Costa. */
export async function createManagerScenario(options = {}) {
  const scenario = await createRoomScenarioAt('2027-03-02T09:00', options);
  const { server, space } = scenario;
  const manager = await insertMember(server, space, {
    displayName: 'Marina Costa',
    role: 'manager',
  });

  /** Starts the manager's phone, opens the manager area and presses each of `buttonNames`. */
  async function openManagerArea(...buttonNames) {
    const phone = await scenario.startPhone({ user: manager });
    await navigateToManagerArea(...buttonNames);
    return phone;
  }

  const listDocuments = (name) => listSpaceDocuments(server, space, name);
  return { ...scenario, manager, openManagerArea, listDocuments };
}
