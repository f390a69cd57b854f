import type { Invitation } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, ItemRow, showToast } from '../../../components/ui';
import {
  useInvitationResponse,
  type InvitationResponse,
} from '../../../hooks/inbox/useInvitationResponse';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useGrantLabels } from '../../../hooks/useGrantLabels';
import { joinCaption } from '../../../utils/text';

const RESPONSES: InvitationResponse[] = ['decline', 'accept'];

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const [grant] = invitation;
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const labels = useGrantLabels(grant);
  const { submission, pendingResponse } = useInvitationResponse(grant.id, (response) =>
    showToast(t(`invitation.${response}.result`))
  );
  const doorNames = invitation.map(({ doorName }) => doorName).sort();

  return (
    <Card>
      {grant.isMeetingGuest ? (
        <ItemRow
          icon="people-outline"
          title={t('invitation.meetingTitle', { space: grant.spaceName })}
          subtitle={`${labels.validity}\n${t('invitation.meetingDoors', { doors: doorNames.join(', ') })}`}
        />
      ) : (
        <ItemRow
          icon="key-outline"
          title={t('invitation.keyTitle', { door: grant.doorName })}
          subtitle={`${joinCaption(labels.type, grant.spaceName)}\n${labels.validity}`}
        />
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
