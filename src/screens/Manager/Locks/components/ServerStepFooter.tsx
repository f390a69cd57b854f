import { useTranslation } from 'react-i18next';

import { Banner, Button, type ButtonProps } from '../../../../components/ui';
import { useIsOnline } from '../../../../hooks/useConnectivity';

/** The action of a set-up step that needs the server, which the lock's own Wi-Fi cannot reach. */
export function ServerStepFooter({
  errorMessage,
  ...buttonProps
}: ButtonProps & { errorMessage: string | undefined }) {
  const { t } = useTranslation('locks');
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <Banner tone="navy" message={t('needsInternet')} />
      )}
      <Button {...buttonProps} isDisabled={!isOnline} />
    </>
  );
}
