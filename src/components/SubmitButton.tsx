import { Banner, Button, type ButtonProps } from './ui';
import type { Action } from '../hooks/useAction';
import { useIsOnline } from '../hooks/useConnectivity';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'isDisabled'> {
  submission: Action;
}

/** The button of a server write, under the message of its last failure. */
export function SubmitButton({ label, submission, isDisabled = false }: SubmitButtonProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <Banner tone="danger" message={submission.errorMessage} />
      <Button
        label={label}
        onPress={submission.run}
        isDisabled={isDisabled || !isOnline}
        isPending={submission.isPending}
      />
    </>
  );
}
