import { formatPhone } from '@soleira/domain';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { PhoneInput } from '../../../components/PhoneInput/PhoneInput';
import { Banner, Button, ItemRow, LabeledField, RowGroup } from '../../../components/ui';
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
      {/* With limited access, iOS lets the user pick a contact that the app may not read. */}
      {picking.error ? (
        <Banner tone="danger" message={t('guest.contactUnreadable')} onPress={openSettings} />
      ) : null}
      {problem?.reason === 'permission_denied' && (
        <Banner tone="warning" message={t('guest.contactsDenied')} onPress={openSettings} />
      )}
      {problem?.reason === 'no_mobile' && <Banner tone="danger" message={t('guest.noMobile')} />}
      {/* Not a sheet: iOS cannot present a modal while the contact picker is closing. */}
      {problem?.reason === 'several_mobiles' && (
        <LabeledField label={t('guest.chooseNumber')}>
          <RowGroup>
            {problem.phones.map((phone) => (
              <ItemRow
                key={phone}
                title={formatPhone(phone)}
                onPress={() => {
                  clearProblem();
                  setPhone(phone);
                }}
              />
            ))}
          </RowGroup>
        </LabeledField>
      )}
    </>
  );
}
