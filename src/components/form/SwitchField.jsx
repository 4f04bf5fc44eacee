import {useController} from 'react-hook-form';

import {Card} from '../Card';
import {SwitchRow} from '../SwitchRow';

/** The boolean field `name` of `control`. Other props go to SwitchRow. */
export function SwitchField({control, name, rules, ...rowProps}) {
  const {field} = useController({control, name, rules});
  return (
    <Card>
      <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
    </Card>
  );
}
