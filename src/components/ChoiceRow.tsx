import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowContent } from './Row';

const CHECKED_ICONS = { radio: 'radio-button-on', checkbox: 'checkbox' } as const;
const UNCHECKED_ICONS = { radio: 'radio-button-off', checkbox: 'square-outline' } as const;

interface ChoiceRowProps extends RowContent {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const icon = (isChecked ? CHECKED_ICONS : UNCHECKED_ICONS)[rowProps.role];
  return (
    <Row
      {...rowProps}
      aria-checked={isChecked}
      trailing={<Icon name={icon} size={24} color={isChecked ? 'primary' : 'textMuted'} />}
    />
  );
}
