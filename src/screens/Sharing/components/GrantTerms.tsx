import type { Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../../components/ui';
import { useGrantLabels } from '../../../hooks/useGrantLabels';
import { useMembership } from '../../../hooks/useSpaceData';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';

function SharerCaption({ spaceId, sharerId }: { spaceId: string; sharerId: string }) {
  const { t } = useTranslation('sharing');
  const name = useMembership(spaceId, sharerId).data?.displayName;
  return (
    <Typography variant="caption" color="secondary">
      {name ? t('access.sharedBy', { name }) : t('access.sharedByUnknown')}
    </Typography>
  );
}

/** The grant's type and validity and, for a manager, who shared it. */
export function GrantTerms({ grant, showsSharer }: { grant: Grant; showsSharer: boolean }) {
  const { spaceId, sharedBy, endedAt } = grant;
  const { t } = useTranslation('sharing');
  const labels = useGrantLabels(grant);
  const formatter = useTimeFormatter(grant.timezone);
  const validity =
    endedAt === null
      ? labels.validity
      : t('access.endedAt', { time: formatter.formatDayAndTime(endedAt) });

  return (
    <>
      <Typography variant="caption" color="secondary">
        {joinCaption(labels.type, validity)}
      </Typography>
      {showsSharer && sharedBy !== null && <SharerCaption spaceId={spaceId} sharerId={sharedBy} />}
    </>
  );
}
