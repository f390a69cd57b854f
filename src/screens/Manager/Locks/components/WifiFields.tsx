import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProgressNote } from './ProgressNote';
import {
  Banner,
  Chip,
  FormTextInput,
  HorizontalScroller,
  IconButton,
  LabeledField,
} from '../../../../components/ui';
import type { WifiForm } from '../../../../hooks/locks/useWifiForm';

export function WifiFields({ form }: { form: WifiForm }) {
  const { control, scannedSsids, scan, submission } = form;
  const { t } = useTranslation('locks');
  const { field: ssidField } = useController({ control, name: 'ssid' });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <LabeledField
        label={t('wifi.networks')}
        hint={scannedSsids?.length === 0 ? t('wifi.noNetworks') : undefined}>
        <Banner tone="warning" icon="refresh" message={scan.errorMessage} onPress={scan.run} />
        {scan.isPending && <ProgressNote message={t('wifi.scanning')} />}
        {!scan.isPending && !scan.errorMessage && (
          <HorizontalScroller>
            <IconButton icon="refresh" label={t('wifi.scanAgain')} onPress={scan.run} />
            {scannedSsids?.map((ssid) => (
              <Chip
                key={ssid}
                role="radio"
                label={ssid}
                isSelected={ssid === ssidField.value}
                onPress={() => ssidField.onChange(ssid)}
              />
            ))}
          </HorizontalScroller>
        )}
      </LabeledField>
      <FormTextInput
        control={control}
        name="ssid"
        label={t('wifi.ssid')}
        invalidMessage={t('wifi.ssidInvalid')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextInput
        control={control}
        name="password"
        label={t('wifi.password')}
        hint={t('wifi.passwordHint')}
        invalidMessage={t('wifi.passwordInvalid')}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submission.run()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'wifi.hidePassword' : 'wifi.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
