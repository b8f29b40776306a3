import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/accessibility';
import { Text } from './Text';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text preset="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}
