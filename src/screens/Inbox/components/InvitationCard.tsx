import { EARLY_ACCESS_MS, MINUTE_MS, type Grant, type Invitation } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, ItemRow } from '../../../components/ui';
import {
  useInvitationResponse,
  type InvitationResponse,
} from '../../../hooks/inbox/useInvitationResponse';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useGrantLabels } from '../../../hooks/useGrantLabels';
import { showToast } from '../../../utils/showToast';
import { joinCaption } from '../../../utils/text';

const RESPONSES: InvitationResponse[] = ['decline', 'accept'];

function KeySummary({ grant }: { grant: Grant }) {
  const { t } = useTranslation('inbox');
  const { type, validity } = useGrantLabels(grant);
  return (
    <ItemRow
      icon="key-outline"
      title={t('invitation.keyTitle', { door: grant.doorName })}
      subtitle={`${joinCaption(type, grant.spaceName)}\n${validity}`}
    />
  );
}

function MeetingSummary({ invitation }: { invitation: Invitation }) {
  const [grant] = invitation;
  const { t } = useTranslation('inbox');
  // A guest cannot read the booking, and the grant starts earlier than the meeting.
  const meetingStartsAt = grant.startsAt && grant.startsAt + EARLY_ACCESS_MS;
  const meetingTime = useGrantLabels({ ...grant, startsAt: meetingStartsAt }).validity;
  const doorNames = invitation.map(({ doorName }) => doorName).sort();
  const accessText = t('invitation.meetingDoors', {
    doors: doorNames.join(', '),
    minutes: EARLY_ACCESS_MS / MINUTE_MS,
  });

  return (
    <ItemRow
      icon="people-outline"
      title={t('invitation.meetingTitle', { space: grant.spaceName })}
      subtitle={`${meetingTime}\n${accessText}`}
    />
  );
}

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const [grant] = invitation;
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const { submission, pendingResponse } = useInvitationResponse(grant.id, (response) =>
    showToast(t(`invitation.${response}.result`))
  );

  return (
    <Card>
      {grant.isMeetingGuest ? (
        <MeetingSummary invitation={invitation} />
      ) : (
        <KeySummary grant={grant} />
      )}
      <View className="gap-3 px-4 pb-4">
        <Banner tone="danger" message={submission.errorMessage} />
        <View className="flex-row gap-3">
          {RESPONSES.map((response) => (
            <Button
              key={response}
              className="flex-1"
              variant={response === 'accept' ? 'primary' : 'secondary'}
              label={t(`invitation.${response}.action`)}
              isDisabled={!isOnline}
              isPending={pendingResponse === response}
              onPress={() => submission.run(response)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
