import { formatPhone } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { CodeInput } from './components/CodeInput';
import { SignInIntro } from './components/SignInIntro';
import { Banner, Button, ScrollLayout } from '../../components/ui';
import { useCodeEntry } from '../../hooks/signIn/useCodeEntry';
import type { ScreenProps } from '../../navigation/types';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>) {
  const { t } = useTranslation('signIn');
  const { phone, resendAt } = route.params;
  const entry = useCodeEntry(phone, resendAt);
  const canResend = entry.resendDelaySeconds === 0;

  return (
    <ScrollLayout
      onBack={navigation.goBack}
      footer={
        <>
          <Banner tone="danger" message={entry.errorMessage} />
          <Button
            label={t('code.submit')}
            onPress={entry.submitCode}
            isDisabled={!entry.isComplete}
            isPending={entry.isVerifying}
          />
        </>
      }>
      <SignInIntro
        title={t('code.title')}
        message={t('code.message', { phone: formatPhone(phone) })}
      />
      <CodeInput label={t('code.label')} code={entry.code} onChange={entry.changeCode} />
      <Button
        variant="text"
        label={
          canResend ? t('code.resend') : t('code.resendIn', { seconds: entry.resendDelaySeconds })
        }
        onPress={entry.resendCode}
        isDisabled={!canResend}
        isPending={entry.isResending}
      />
    </ScrollLayout>
  );
}
