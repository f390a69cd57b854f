import { MINUTE_MS } from '@soleira/domain';
import { formatQrPayload } from '@soleira/lock-protocol/phone';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  Chip,
  SectionTitle,
  SegmentedControl,
  type SelectOption,
} from '../../src/components/ui';
import type { FakePhoneState } from '../fakes/fakePhoneState';
import type { Distance } from '../lockSite/LockSite';
import type { LockSummary, LockUpdate } from '../server/api';

const SLOW_CLOCK_OFFSET_MS = -5 * MINUTE_MS;

const DISTANCE_OPTIONS: SelectOption<Distance>[] = [
  { value: 'at_door', label: 'At door' },
  { value: 'near', label: 'Near' },
  { value: 'far', label: 'Far' },
  { value: 'out_of_range', label: 'Away' },
];

const FAULT_OPTIONS: SelectOption<keyof LockSummary['faults']>[] = [
  { value: 'isJammed', label: 'Jammed' },
  { value: 'dropsAcknowledgement', label: 'Lost acknowledgement' },
  { value: 'isWifiDown', label: 'Wi-Fi down' },
];

interface LockControlsProps {
  lock: LockSummary;
  phoneState: FakePhoneState;
  onUpdate: (update: LockUpdate) => void;
}

export function LockControls({ lock, phoneState, onUpdate }: LockControlsProps) {
  const qrPayload = formatQrPayload(lock.serial);
  const isQrInView = useStore(phoneState, ({ qrText }) => qrText === qrPayload);
  const hasSlowClock = lock.clockOffsetMs === SLOW_CLOCK_OFFSET_MS;

  return (
    <>
      <SectionTitle title={`${lock.label} · ${lock.serial} · actuations: ${lock.actuationCount}`} />
      <SegmentedControl
        label="Distance"
        options={DISTANCE_OPTIONS}
        value={lock.distance}
        onChange={(distance) => onUpdate({ distance })}
      />
      <View className="flex-row flex-wrap gap-2">
        {FAULT_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={lock.faults[value]}
            onPress={() => onUpdate({ faults: { [value]: !lock.faults[value] } })}
          />
        ))}
        <Chip
          label="Clock 5 min slow"
          isSelected={hasSlowClock}
          onPress={() => onUpdate({ clockOffsetMs: hasSlowClock ? 0 : SLOW_CLOCK_OFFSET_MS })}
        />
        <Chip
          label="QR in view"
          isSelected={isQrInView}
          onPress={() => phoneState.setState({ qrText: isQrInView ? null : qrPayload })}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label="Press button"
          onPress={() => onUpdate({ action: 'pressButton' })}
        />
        <Button
          variant="secondary"
          label="Restart"
          onPress={() => onUpdate({ action: 'restart' })}
        />
        <Button variant="dangerTint" label="Reset" onPress={() => onUpdate({ action: 'reset' })} />
      </View>
    </>
  );
}
