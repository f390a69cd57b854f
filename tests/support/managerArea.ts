import { press } from './testPhone';

/** From any tab, opens the manager home and then presses each of `buttonNames`. */
export async function navigateToManagerArea(...buttonNames) {
  await press('Settings', 'tab');
  for (const name of [/Manager area/, ...buttonNames]) await press(name);
}
