import type { ComponentProps } from 'react';

import { ConfirmSheet, type ButtonProps } from './ui';
import type { Action } from '../hooks/useAction';
import { useIsOnline } from '../hooks/useConnectivity';

type SheetProps = Omit<ComponentProps<typeof ConfirmSheet>, 'confirmButton' | 'errorMessage'>;

interface ConfirmSubmissionSheetProps
  extends SheetProps, Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  submission: Action;
}

/** Confirms a server write, and stays open to show its failure. */
export function ConfirmSubmissionSheet({
  label,
  variant = 'danger',
  isDisabled = false,
  submission,
  ...sheetProps
}: ConfirmSubmissionSheetProps) {
  const isOnline = useIsOnline();
  return (
    <ConfirmSheet
      {...sheetProps}
      confirmButton={{
        label,
        variant,
        onPress: submission.run,
        isDisabled: isDisabled || !isOnline,
        isPending: submission.isPending,
      }}
      errorMessage={submission.errorMessage}
    />
  );
}
