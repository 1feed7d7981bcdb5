import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Fakes } from '../createFakes';
import type { BillingOutcome } from '../fakeBilling';
import type { ProviderFailure } from '../fakeLyricsProvider';
import { Select, Toggle } from './fields';
import { PERMISSION_LABELS } from './SystemSettingsPage';

const FAILURE_OPTIONS: Record<ProviderFailure | 'none', string> = {
  none: 'Working',
  timeout: 'Timeout',
  'not-found': '404 Not Found',
  'rate-limited': '429 Too Many Requests',
  'server-error': '500 Server Error',
  'invalid-body': 'Invalid response',
};

const OUTCOME_OPTIONS: Record<BillingOutcome, string> = {
  success: 'Succeeds',
  cancel: 'Is cancelled',
  error: 'Fails',
  pending: 'Stays pending',
  unavailable: 'Store unavailable',
};

/** A field of a fake as React state, with a setter that writes to both. */
function useFakeField<Fake extends object, Key extends keyof Fake>(
  fake: Fake,
  key: Key,
): [Fake[Key], (value: Fake[Key]) => void] {
  const [value, setValue] = useState(fake[key]);
  function setField(newValue: Fake[Key]): void {
    Object.assign(fake, { [key]: newValue });
    setValue(newValue);
  }
  return [value, setField];
}

export function ConditionControls({ fakes }: { fakes: Fakes }): ReactElement {
  const { device, permissions, lyricsProvider, billing } = fakes;
  const network = useStore(device.store, (state) => state.network);
  const status = useStore(permissions.store, (state) => state.status);
  const [failure, setFailure] = useFakeField(lyricsProvider, 'failure');
  const [outcome, setOutcome] = useFakeField(billing, 'outcome');

  return (
    <section>
      <Select
        label="Network"
        value={network}
        options={{ wifi: 'Wi-Fi', other: 'Mobile data', none: 'Airplane mode' }}
        onChange={device.setNetwork}
      />
      <Select
        label="Lyrics server"
        value={failure ?? 'none'}
        options={FAILURE_OPTIONS}
        onChange={(value) => {
          setFailure(value === 'none' ? null : value);
        }}
      />
      <Select
        label="Test purchase"
        value={outcome}
        options={OUTCOME_OPTIONS}
        onChange={setOutcome}
      />
      {(['overlay', 'notificationAccess'] as const).map((name) => (
        <Toggle
          key={name}
          label={PERMISSION_LABELS[name]}
          isChecked={status[name]}
          onChange={(isGranted) => {
            permissions.setStatus({ [name]: isGranted });
          }}
        />
      ))}
    </section>
  );
}
