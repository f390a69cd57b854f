import { parsePhone, removeDuplicates } from '@soleira/domain';
import type { CountryCode } from 'libphonenumber-js/max';
import { useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../useAction';
import { usePermission } from '../usePermission';

/** Why choosing a contact did not yield exactly one number. */
type ContactProblem =
  { reason: 'permission_denied' | 'no_mobile' } | { reason: 'several_mobiles'; phones: string[] };

/** `country` applies to a number that was saved without a calling code. */
export function useContactPicker(country: CountryCode, onPicked: (phone: string) => void) {
  const { gateways } = useRuntime();
  const { requestPermission, openSettings } = usePermission('contacts');
  const [problem, setProblem] = useState<ContactProblem | null>(null);

  function applySavedPhones(savedPhones: string[]): void {
    const results = savedPhones.map((savedPhone) => parsePhone(savedPhone, country));
    const phones = removeDuplicates(
      results.flatMap((result) => (result.isValid ? result.phone : []))
    );
    const [firstPhone] = phones;
    if (!firstPhone) setProblem({ reason: 'no_mobile' });
    else if (phones.length > 1) setProblem({ reason: 'several_mobiles', phones });
    else onPicked(firstPhone);
  }

  const picking = useAction(async () => {
    const isGranted = (await requestPermission()) === 'granted';
    setProblem(isGranted ? null : { reason: 'permission_denied' });
    if (!isGranted) return;

    const savedPhones = await gateways.contacts.pickContactPhones();
    if (savedPhones) applySavedPhones(savedPhones);
  });

  function clearProblem(): void {
    setProblem(null);
    picking.clearError();
  }

  return { picking, problem, clearProblem, openSettings };
}
