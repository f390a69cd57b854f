import { useTranslation } from 'react-i18next';

import { Banner, Button, FormTextInput, SegmentedControl } from '../../../../components/ui';
import type { LockCandidate } from '../../../../hooks/locks/useLockPairing';
import type { LockSearch } from '../../../../hooks/locks/useLockSearch';
import { NearbyLockList } from '../components/NearbyLockList';
import { QrViewfinder } from '../components/QrViewfinder';
import { StepPage } from '../components/StepPage';

interface FindStepProps {
  spaceId: string;
  search: LockSearch;
  onFound: (candidate: LockCandidate) => void;
}

export function FindStep({ spaceId, search, onFound }: FindStepProps) {
  const { camera, methods, method, selectMethod, serialForm } = search;
  const { t } = useTranslation(['locks', 'common']);
  const submitSerial = () => void serialForm.handleSubmit(({ serial }) => onFound({ serial }))();

  return (
    <StepPage
      step="find"
      footer={
        method === 'serial' && <Button label={t('common:continue')} onPress={submitSerial} />
      }>
      <SegmentedControl
        label={t('find.title')}
        options={methods.map((value) => ({ value, label: t(`find.method.${value}`) }))}
        value={method}
        onChange={selectMethod}
      />
      {method === 'qr' && <QrViewfinder onSerial={(serial) => onFound({ serial })} />}
      {method === 'bluetooth' && <NearbyLockList spaceId={spaceId} onSelect={onFound} />}
      {method === 'serial' && (
        <FormTextInput
          control={serialForm.control}
          name="serial"
          label={t('serial')}
          hint={t('find.serialHint')}
          invalidMessage={t('find.serialInvalid')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={submitSerial}
        />
      )}
      {method === 'serial' && camera.status === 'denied' && (
        <Banner
          tone="navy"
          icon="camera-outline"
          message={t('find.cameraDenied')}
          onPress={camera.openSettings}
        />
      )}
    </StepPage>
  );
}
