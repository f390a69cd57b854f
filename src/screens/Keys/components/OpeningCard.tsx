import { getGrantDenialReason, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { KeyStatusBadge } from './KeyStatusBadge';
import { KeyValidity } from './KeyValidity';
import { RoundOpenButton } from './RoundOpenButton';
import { BluetoothNotice } from '../../../components/BluetoothNotice';
import { OpeningFailureNotice } from '../../../components/OpeningFailureNotice';
import { Card, Typography } from '../../../components/ui';
import { useDoorOpening } from '../../../hooks/opening/useDoorOpening';
import { useChannelForecast } from '../../../hooks/opening/useProximity';
import { useGrantLabels } from '../../../hooks/useGrantLabels';
import { joinCaption } from '../../../utils/text';

export function OpeningCard({ grant, now }: { grant: Grant; now: number }) {
  const { t } = useTranslation('keys');
  const labels = useGrantLabels(grant);
  const { state, startOpening } = useDoorOpening(grant);
  const opensOverInternet = useChannelForecast(grant) === 'internet';
  const isValid = getGrantDenialReason(grant, now) === null;
  const idleAppearance = isValid ? 'ready' : 'invalid';

  return (
    <>
      <Card className="items-center gap-3 p-4">
        <Typography variant="caption" color="secondary" className="text-center">
          {joinCaption(grant.spaceName, labels.type)}
        </Typography>
        <RoundOpenButton
          appearance={
            state.status === 'pending' || state.status === 'opened' ? state.status : idleAppearance
          }
          onPress={startOpening}
        />
        <KeyStatusBadge grant={grant} now={now} channel={state.channel} />
        {state.status === 'failed' ? (
          <OpeningFailureNotice grant={grant} reason={state.reason} />
        ) : (
          <KeyValidity grant={grant} now={now} />
        )}
      </Card>
      {isValid && state.status !== 'failed' && (
        <BluetoothNotice
          alternative={opensOverInternet ? t('permission.internetForDoor') : undefined}
        />
      )}
    </>
  );
}
