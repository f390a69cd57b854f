import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Typography, type ButtonProps } from '../atoms';
import { Banner } from '../molecules';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  title: string;
  /** What confirming does. */
  message: string;
  confirmButton: ButtonProps;
  dismissLabel?: string;
  errorMessage?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmButton,
  dismissLabel,
  errorMessage,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isPending={confirmButton.isPending}
      footer={
        <>
          <Banner tone="danger" message={errorMessage} />
          <Button {...confirmButton} />
          <Button
            variant="secondary"
            label={dismissLabel ?? t('cancel')}
            isDisabled={confirmButton.isPending}
            onPress={onClose}
          />
        </>
      }>
      <Typography color="secondary">{message}</Typography>
      {children}
    </BottomSheet>
  );
}
