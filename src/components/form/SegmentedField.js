import { useController } from 'react-hook-form';

import { SegmentedControl } from '../SegmentedControl';
import { LabelledGroup } from './LabelledGroup';

export function SegmentedField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabelledGroup label={label} error={fieldState.error} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </LabelledGroup>
  );
}
