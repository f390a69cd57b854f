import { parseSerial } from '@soleira/lock-protocol/phone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { createFormResolver } from '../../utils/createFormResolver';
import { usePermission } from '../usePermission';

const SEARCH_METHODS = ['qr', 'bluetooth', 'serial'] as const;
type SearchMethod = (typeof SEARCH_METHODS)[number];

const serialFormSchema = object({ serial: string().transform(parseSerial).required() });

export type LockSearch = ReturnType<typeof useLockSearch>;

/** How the manager identifies a new lock. Typing the serial replaces a camera that is denied. */
export function useLockSearch() {
  const camera = usePermission('camera');
  const [selectedMethod, selectMethod] = useState<SearchMethod>('qr');
  const serialForm = useForm({
    resolver: createFormResolver(serialFormSchema),
    defaultValues: { serial: '' },
  });

  const methods = SEARCH_METHODS.filter((method) => method !== 'qr' || camera.status !== 'denied');
  const method = methods.includes(selectedMethod) ? selectedMethod : 'serial';
  return { camera, methods, method, selectMethod, serialForm };
}
