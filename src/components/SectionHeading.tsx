import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="section" color="textMuted">
      {title}
    </Text>
  );
}
