import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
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

export function RequestErrorText({ error }: { error: Error | null | undefined }): ReactElement {
  return <ErrorText message={error ? getErrorMessage(error) : undefined} />;
}
