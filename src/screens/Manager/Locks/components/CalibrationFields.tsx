import { LOCK_DIRECTIONS, STANDBY_LIGHTS, type LockSettings } from '@soleira/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PulseSlider } from './PulseSlider';
import {
  Badge,
  Banner,
  Button,
  Card,
  SegmentedControl,
  Typography,
} from '../../../../components/ui';
import type { Calibration } from '../../../../hooks/locks/useCalibration';

interface CalibrationFieldsProps {
  calibration: Calibration;
  pendingSettings?: (keyof LockSettings)[];
}

export function CalibrationFields({ calibration, pendingSettings = [] }: CalibrationFieldsProps) {
  const { t } = useTranslation('locks');
  const { control, test, canTest } = calibration;
  const { field: pulseField } = useController({ control, name: 'pulseMs' });
  const { field: directionField } = useController({ control, name: 'direction' });
  const { field: lightField } = useController({ control, name: 'standbyLight' });

  function renderCard(name: keyof LockSettings, input: ReactNode) {
    return (
      <Card className="gap-2 p-4">
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          <Typography variant="bodyBold" className="shrink">
            {t(`setting.${name}`)}
          </Typography>
          {pendingSettings.includes(name) && (
            <Badge tone="warning" icon="time-outline" label={t('pending.badge')} />
          )}
        </View>
        {input}
      </Card>
    );
  }

  return (
    <>
      {renderCard(
        'pulseMs',
        <PulseSlider pulseMs={pulseField.value} onChange={pulseField.onChange} />
      )}
      {renderCard(
        'direction',
        <SegmentedControl
          label={t('setting.direction')}
          options={LOCK_DIRECTIONS.map((value) => ({ value, label: t(`direction.${value}`) }))}
          value={directionField.value}
          onChange={directionField.onChange}
        />
      )}
      <Button
        variant="secondary"
        icon="flash-outline"
        label={t('test.action')}
        onPress={test.run}
        isDisabled={!canTest}
        isPending={test.isPending}
      />
      {renderCard(
        'standbyLight',
        <SegmentedControl
          label={t('setting.standbyLight')}
          options={STANDBY_LIGHTS.map((value) => ({ value, label: t(`standbyLight.${value}`) }))}
          value={lightField.value}
          onChange={lightField.onChange}
        />
      )}
    </>
  );
}

/** Belongs in the footer, where it is visible however far the fields are scrolled. */
export function TestResult({ calibration }: { calibration: Calibration }) {
  const { t } = useTranslation('locks');
  return calibration.hasPassedTest ? (
    <Banner tone="success" message={t('test.passed')} />
  ) : (
    <Banner tone="danger" message={calibration.test.errorMessage} />
  );
}
