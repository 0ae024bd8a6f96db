import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | undefined;
  isCentered?: boolean;
}

/** The inline error of a field, announced when it appears. */
export function FieldError({ message, isCentered }: FieldErrorProps) {
  useAnnouncement(message);
  return message === undefined ? null : (
    <AppText role="alert" preset="captionStrong" color="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
