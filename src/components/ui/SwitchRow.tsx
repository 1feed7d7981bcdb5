import type { ReactElement } from 'react';
import { Row, type RowProps } from './Row';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'detail' | 'icon' | 'iconTone' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch as a whole. It shows `isOn` and keeps no state of its own. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => {
        onChange(!isOn);
      }}
    />
  );
}
