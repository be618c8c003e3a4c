import type { ReactElement } from 'react';

import { CheckRow } from '../ui/CheckRow';
import { Panel } from '../ui/Panel';

type Props = {
  label: string;
  detail?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function ToggleRow({ label, detail, error, value, onChange }: Props): ReactElement {
  return (
    <Panel variant="well" rows>
      <CheckRow
        title={label}
        alert={error}
        detail={detail}
        checked={value}
        hairline={false}
        onChange={onChange}
      />
    </Panel>
  );
}
