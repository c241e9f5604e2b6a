import type { ReactElement, ReactNode } from 'react';
import type { Option } from '../../hooks/useOptions';
import { Icon, type IconName } from '../basics/Icon';
import { ListRow } from './ListRow';

const ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const satisfies Record<string, Record<string, IconName>>;

interface OptionRowProps extends Pick<Option, 'label' | 'description'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  pills?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function OptionRow({
  role = 'radio',
  label,
  description,
  isSelected,
  trailing = null,
  ...props
}: OptionRowProps): ReactElement {
  const icon = isSelected ? (
    <Icon name={ICONS[role].selected} size={28} color="primary" />
  ) : (
    <Icon name={ICONS[role].unselected} size={28} />
  );
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={icon}
      trailing={trailing}
      {...props}
    />
  );
}
