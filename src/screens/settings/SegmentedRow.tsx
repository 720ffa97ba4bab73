import type { ReactElement } from 'react';

import { Row, type RowContent } from '@components/Row';
import { SegmentedControl, type SegmentedControlProps } from '@components/SegmentedControl';

type SegmentedRowProps<Value> = RowContent & Omit<SegmentedControlProps<Value>, 'label'>;

export function SegmentedRow<Value extends string>({
  options,
  value,
  onChange,
  testID,
  ...content
}: SegmentedRowProps<Value>): ReactElement {
  return (
    <Row {...content}>
      <SegmentedControl
        testID={testID}
        label={content.title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}
