import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';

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
