import { parsePhone } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInIntro } from './components/SignInIntro';
import { PhoneInput } from '../../components/PhoneInput/PhoneInput';
import { Banner, Button, ScrollLayout } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useCodeRequest } from '../../hooks/signIn/useCodeRequest';
import type { ScreenProps } from '../../navigation/types';
import { EMPTY_PHONE_ENTRY } from '../../utils/phoneEntry';

export function PhoneEntryScreen({ navigation }: ScreenProps<'PhoneEntry'>) {
  const { t } = useTranslation('signIn');
  const [entry, setEntry] = useState(EMPTY_PHONE_ENTRY);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const codeRequest = useCodeRequest((phone, resendAt) =>
    navigation.navigate(ROUTES.CODE_ENTRY, { phone, resendAt })
  );
  const isFirstScreen = navigation.getState().routes[0]?.name === ROUTES.PHONE_ENTRY;

  function submitPhone() {
    setHasSubmitted(true);
    const result = parsePhone(entry.text, entry.country);
    if (result.isValid) codeRequest.run(result.phone);
  }

  return (
    <ScrollLayout
      onBack={isFirstScreen ? undefined : navigation.goBack}
      footer={
        <>
          <Banner tone="danger" message={codeRequest.errorMessage} />
          <Button
            label={t('phone.submit')}
            onPress={submitPhone}
            isPending={codeRequest.isPending}
          />
        </>
      }>
      <SignInIntro title={t('phone.title')} message={t('phone.message')} />
      <PhoneInput
        label={t('phone.label')}
        value={entry}
        onChange={setEntry}
        showsError={hasSubmitted}
        autoFocus
        autoComplete="tel"
        onSubmitEditing={submitPhone}
      />
    </ScrollLayout>
  );
}
