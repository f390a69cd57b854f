import { formatPhone } from '@soleira/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { LockControls } from './LockControls';
import { PushControls } from './PushControls';
import { useDevOverview } from './useDevOverview';
import {
  Banner,
  BottomSheet,
  Icon,
  ItemRow,
  RowGroup,
  SectionTitle,
  ToggleRow,
  Touchable,
} from '../../src/components/ui';
import { colors } from '../../src/theme/tokens';
import type { FakePhoneState } from '../fakes/fakePhoneState';

interface DevPanelProps {
  phoneState: FakePhoneState;
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '50%',
    right: 0,
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.secondary,
  },
});

function PanelContent({ phoneState, onClose }: DevPanelProps & { onClose: () => void }) {
  const phone = useStore(phoneState);
  const { overview, updateLock } = useDevOverview();
  const lastSms = overview?.lastSms;

  return (
    <>
      <Banner
        tone="navy"
        icon="chatbubble-outline"
        message={
          lastSms ? `SMS to ${formatPhone(lastSms.phone)}: ${lastSms.text}` : 'No SMS sent yet'
        }
      />
      <SectionTitle title="Test logins" />
      <RowGroup>
        {overview?.logins.map((login) => (
          <ItemRow
            key={login.phone}
            title={formatPhone(login.phone)}
            subtitle={login.description}
          />
        ))}
      </RowGroup>
      <SectionTitle title="This phone" />
      <RowGroup>
        <ToggleRow
          title="Airplane mode"
          value={phone.isAirplaneMode}
          onChange={(isAirplaneMode) => phoneState.setState({ isAirplaneMode })}
        />
        <ToggleRow
          title="Bluetooth"
          value={phone.isBluetoothOn}
          onChange={(isBluetoothOn) => phoneState.setState({ isBluetoothOn })}
        />
      </RowGroup>
      <PushControls phoneState={phoneState} onClose={onClose} />
      {overview?.locks.map((lock) => (
        <LockControls
          key={lock.serial}
          lock={lock}
          phoneState={phoneState}
          onUpdate={(update) => updateLock(lock.serial, update)}
        />
      ))}
    </>
  );
}

/** A handle at the screen's right edge that opens the controls of the simulated environment. */
export function DevPanel({ phoneState }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Touchable
        accessibilityLabel="Dev panel"
        hitSlop={12}
        style={styles.handle}
        onPress={() => setIsOpen(true)}>
        <Icon name="construct" size={14} color="inverse" />
      </Touchable>
    );
  }
  return (
    <BottomSheet title="Dev panel" onClose={() => setIsOpen(false)}>
      <PanelContent phoneState={phoneState} onClose={() => setIsOpen(false)} />
    </BottomSheet>
  );
}
