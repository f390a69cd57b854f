import { getAccessPointSsid } from '@soleira/lock-protocol/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BluetoothNotice } from '../../../../components/BluetoothNotice';
import {
  Banner,
  Button,
  ItemRow,
  LabeledField,
  RowGroup,
  SegmentedControl,
} from '../../../../components/ui';
import {
  useLockPairing,
  type LockPairingOptions,
  type PairingTransport,
} from '../../../../hooks/locks/useLockPairing';
import { ProgressNote } from '../components/ProgressNote';
import { ServerStepFooter } from '../components/ServerStepFooter';
import { StepPage, type StepActions } from '../components/StepPage';

const TRANSPORTS: PairingTransport[] = ['bluetooth', 'accessPoint'];

export function PairStep({
  onPreviousStep,
  onDiscard,
  ...options
}: LockPairingOptions & StepActions) {
  const { candidate } = options;
  const { t } = useTranslation(['locks', 'common']);
  const [transport, setTransport] = useState<PairingTransport>('bluetooth');
  const pairing = useLockPairing(options);
  const ssid = candidate.serial && getAccessPointSsid(candidate.serial);
  const lockLabel =
    candidate.serial === undefined
      ? t('serialSuffixLabel', { serialSuffix: candidate.serialSuffix })
      : t('serialLabel', { serial: candidate.serial });

  function renderFooter() {
    const { errorMessage, isPending, unreachablePeer } = pairing;
    const pairButton = {
      label: t('pair.action'),
      onPress: () => pairing.run(transport),
      isPending,
    };
    if (transport === 'bluetooth') {
      return <ServerStepFooter {...pairButton} errorMessage={errorMessage} />;
    }
    // Pairing over the access point starts without internet.
    return unreachablePeer ? (
      <>
        <ProgressNote message={t(`pair.waiting.${unreachablePeer}`, { ssid })} />
        <Button variant="secondary" label={t('common:cancel')} onPress={pairing.cancel} />
      </>
    ) : (
      <>
        <Banner tone="danger" message={errorMessage} />
        <Button {...pairButton} />
      </>
    );
  }

  function selectTransport(nextTransport: PairingTransport) {
    pairing.cancel();
    pairing.clearError();
    setTransport(nextTransport);
  }

  return (
    <StepPage
      step="pair"
      onPreviousStep={onPreviousStep}
      onDiscard={onDiscard}
      footer={renderFooter()}>
      {ssid ? (
        <LabeledField label={t('pair.connectOver')}>
          <SegmentedControl
            label={t('pair.connectOver')}
            options={TRANSPORTS.map((value) => ({ value, label: t(`pair.transport.${value}`) }))}
            value={transport}
            onChange={selectTransport}
          />
        </LabeledField>
      ) : null}
      {transport === 'bluetooth' && <BluetoothNotice />}
      <RowGroup>
        <ItemRow icon="radio-button-on" title={t('pair.pressButton')} subtitle={lockLabel} />
        {transport === 'bluetooth' ? (
          <ItemRow
            icon="bluetooth"
            title={t('pair.stayClose')}
            subtitle={t('pair.stayCloseHint')}
          />
        ) : (
          <ItemRow icon="wifi" title={t('pair.join', { ssid })} subtitle={t('pair.joinHint')} />
        )}
        <ItemRow icon="timer-outline" title={t('pair.tapPair')} subtitle={t('pair.tapPairHint')} />
      </RowGroup>
    </StepPage>
  );
}
