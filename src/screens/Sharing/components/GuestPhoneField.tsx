import { formatPhone } from '@soleira/domain';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { PhoneInput } from '../../../components/PhoneInput/PhoneInput';
import { Banner, Button, OptionSheet } from '../../../components/ui';
import { useContactPicker } from '../../../hooks/sharing/useContactPicker';
import type { PhoneEntry } from '../../../utils/phoneEntry';

interface GuestPhoneFieldProps {
  ref: Ref<TextInput>;
  value: PhoneEntry;
  onChange: (value: PhoneEntry) => void;
  showsError: boolean;
}

/** A typed number, or one from the phone's contacts. */
export function GuestPhoneField({ ref, value, onChange, showsError }: GuestPhoneFieldProps) {
  const { t } = useTranslation('sharing');
  const setPhone = (phone: string) => onChange({ ...value, text: formatPhone(phone) });
  const { picking, problem, clearProblem, openSettings } = useContactPicker(
    value.country,
    setPhone
  );

  return (
    <>
      <PhoneInput
        ref={ref}
        label={t('guest.phone')}
        value={value}
        showsError={showsError}
        onChange={(entry) => {
          clearProblem();
          onChange(entry);
        }}
      />
      <Button
        variant="secondary"
        icon="person-circle-outline"
        label={t('guest.pickContact')}
        onPress={picking.run}
      />
      <Banner tone="danger" message={picking.errorMessage} />
      {problem?.reason === 'permission_denied' && (
        <Banner tone="warning" message={t('guest.contactsDenied')} onPress={openSettings} />
      )}
      {problem?.reason === 'no_mobile' && <Banner tone="danger" message={t('guest.noMobile')} />}
      {problem?.reason === 'several_mobiles' && (
        <OptionSheet
          title={t('guest.chooseNumber')}
          options={problem.phones.map((phone) => ({ value: phone, label: formatPhone(phone) }))}
          value=""
          onChange={setPhone}
          onClose={clearProblem}
        />
      )}
    </>
  );
}
