import type { ReactElement, ReactNode } from 'react';
import type { Tone } from './Badge';
import type { IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';

interface CardHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Sits at the end of the row. */
  children?: ReactNode;
}

export function CardHeading({
  icon,
  tone,
  title,
  message,
  children,
}: CardHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <Thumbnail icon={icon} tone={tone} size={52} />
      <Fill>
        <Text preset="bodyStrong">{title}</Text>
        <Text preset="caption" color="textMuted">
          {message}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}
