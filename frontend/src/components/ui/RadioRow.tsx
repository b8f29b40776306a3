import type { ReactElement } from 'react';
import { joinLabelParts } from '../../domain/formatters';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioRowProps extends Pick<TouchableProps, 'onPress' | 'unavailableReason'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  isLoading?: boolean;
}

/** A list row that selects one of several options. */
export function RadioRow({
  title,
  subtitle,
  icon,
  isSelected,
  isLoading,
  ...touchableProps
}: RadioRowProps): ReactElement {
  const indicator = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'textMuted'}
    />
  );
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      aria-busy={isLoading}
      accessibilityLabel={joinLabelParts([title, subtitle])}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={isLoading ? <Spinner /> : indicator}
      />
    </Touchable>
  );
}
