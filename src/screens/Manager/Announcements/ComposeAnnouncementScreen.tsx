import { MAX_ANNOUNCEMENT_BODY_LENGTH, MAX_NAME_LENGTH } from '@soleira/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { DiscardGuard } from '../../../components/DiscardGuard';
import { Page } from '../../../components/Page';
import {
  Banner,
  Button,
  ConfirmSheet,
  FormTextInput,
  showToast,
  Typography,
} from '../../../components/ui';
import { useAnnouncementForm } from '../../../hooks/announcements/useAnnouncementForm';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useOwnMembership } from '../../../hooks/useOwnAccess';
import type { ScreenProps } from '../../../navigation/types';

export function ComposeAnnouncementScreen({
  navigation,
  route,
}: ScreenProps<'ComposeAnnouncement'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('announcements');
  const isOnline = useIsOnline();
  const manager = useOwnMembership(spaceId);
  const formatRecipients = (count: number) =>
    t(`recipients.${manager?.spaceKind ?? 'coworking'}`, { count });

  const { form, review, submission, confirmation, closeConfirmation } = useAnnouncementForm(
    spaceId,
    (recipientCount) => {
      showToast(t('compose.sent', { recipients: formatRecipients(recipientCount) }));
      if (navigation.isFocused()) navigation.goBack();
    }
  );
  const body = useWatch({ control: form.control, name: 'body' });
  const bodyLengths = { length: body.length, maxLength: MAX_ANNOUNCEMENT_BODY_LENGTH };
  const isBodyTooLong = body.length > MAX_ANNOUNCEMENT_BODY_LENGTH;

  return (
    <Page
      title={t('compose.title')}
      subtitle={manager?.spaceName}
      footer={
        <>
          {!confirmation && (
            <Banner tone="danger" message={review.errorMessage ?? submission.errorMessage} />
          )}
          <Button
            label={t('compose.review')}
            onPress={() => {
              Keyboard.dismiss();
              review.run();
            }}
            isDisabled={!isOnline}
            isPending={review.isPending || submission.isPending}
          />
        </>
      }>
      <FormTextInput
        control={form.control}
        name="title"
        label={t('compose.titleLabel')}
        invalidMessage={t('compose.titleMissing')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
      {/* No `maxLength`: it would cut a pasted text without saying so. */}
      <FormTextInput
        control={form.control}
        name="body"
        label={t('compose.bodyLabel')}
        hint={t('compose.bodyLength', bodyLengths)}
        invalidMessage={
          isBodyTooLong ? t('compose.bodyTooLong', bodyLengths) : t('compose.bodyMissing')
        }
        multiline
      />

      {confirmation && (
        <ConfirmSheet
          title={t('confirm.title', { recipients: formatRecipients(confirmation.recipientCount) })}
          message={t('confirm.message')}
          confirmButton={{
            icon: 'megaphone-outline',
            label: t('confirm.send'),
            onPress: () => submission.run(confirmation.request),
            isDisabled: !isOnline,
            isPending: submission.isPending,
          }}
          dismissLabel={t('confirm.dismiss')}
          errorMessage={submission.errorMessage}
          onClose={closeConfirmation}>
          <View className="gap-1 rounded-card bg-page p-4">
            <Typography variant="bodyBold">{confirmation.request.title}</Typography>
            <Typography>{confirmation.request.body}</Typography>
          </View>
        </ConfirmSheet>
      )}
      <DiscardGuard isEnabled={form.formState.isDirty && !submission.isPending} />
    </Page>
  );
}
