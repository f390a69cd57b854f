import { MAX_ANNOUNCEMENT_BODY_LENGTH, MAX_NAME_LENGTH } from '@soleira/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ConfirmSubmissionSheet } from '../../../components/ConfirmSubmissionSheet';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Page } from '../../../components/Page';
import { Banner, Button, FormTextInput, Typography } from '../../../components/ui';
import { useAnnouncementForm } from '../../../hooks/announcements/useAnnouncementForm';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { ScreenProps } from '../../../navigation/types';
import { useFormExit } from '../../useFormExit';

export function ComposeAnnouncementScreen({ route }: ScreenProps<'ComposeAnnouncement'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('announcements');
  const exitForm = useFormExit();
  const isOnline = useIsOnline();
  const { spaceKind, spaceName } = useManagedSpace(spaceId);
  const formatRecipients = (count: number) => t(`recipients.${spaceKind}`, { count });

  const { form, review, submission, confirmation, closeConfirmation } = useAnnouncementForm(
    spaceId,
    (recipientCount) =>
      exitForm(t('compose.sent', { recipients: formatRecipients(recipientCount) }))
  );
  const body = useWatch({ control: form.control, name: 'body' });
  const bodyLengths = { length: body.length, maxLength: MAX_ANNOUNCEMENT_BODY_LENGTH };
  const isBodyTooLong = body.length > MAX_ANNOUNCEMENT_BODY_LENGTH;

  return (
    <Page
      title={t('compose.title')}
      subtitle={spaceName}
      footer={
        <>
          <Banner tone="danger" message={review.errorMessage} />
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

      {/* The count can arrive while the guard's sheet is open, and only one may be mounted. */}
      {confirmation ? (
        <ConfirmSubmissionSheet
          title={t('confirm.title', { recipients: formatRecipients(confirmation.recipientCount) })}
          message={t('confirm.message')}
          label={t('confirm.send')}
          variant="primary"
          submission={{ ...submission, run: () => submission.run(confirmation.request) }}
          dismissLabel={t('confirm.dismiss')}
          onClose={closeConfirmation}>
          <View className="gap-1 rounded-card bg-page p-4">
            <Typography variant="bodyBold">{confirmation.request.title}</Typography>
            <Typography>{confirmation.request.body}</Typography>
          </View>
        </ConfirmSubmissionSheet>
      ) : (
        <DiscardGuard isEnabled={form.formState.isDirty && !submission.isPending} />
      )}
    </Page>
  );
}
