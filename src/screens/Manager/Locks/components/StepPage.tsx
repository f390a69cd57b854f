import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepBar, type SetupStep } from './StepBar';
import { Page } from '../../../../components/Page';
import { IconButton, Typography, useAnnouncement } from '../../../../components/ui';

export interface StepActions {
  /** Replaces leaving the screen, for the system's back gesture and button too. */
  onPreviousStep?: () => void;
  onDiscard?: () => void;
}

interface StepPageProps extends StepActions {
  step: SetupStep;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepPage({ step, onPreviousStep, onDiscard, footer, children }: StepPageProps) {
  const { t } = useTranslation('locks');
  const title = t(`${step}.title`);
  useAnnouncement(title);
  usePreventRemove(onPreviousStep !== undefined, () => onPreviousStep?.());

  return (
    <Page
      title={t('add')}
      headerAction={
        onDiscard && (
          <IconButton icon="trash-outline" label={t('discard.action')} onPress={onDiscard} />
        )
      }
      toolbar={<StepBar currentStep={step} />}
      footer={footer}>
      <View>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography color="secondary">{t(`${step}.message`)}</Typography>
      </View>
      {children}
    </Page>
  );
}
