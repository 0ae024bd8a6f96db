import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** The inline error of a field, announced when it appears. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message === undefined ? null : (
    <AppText role="alert" preset="captionStrong" color="danger">
      {message}
    </AppText>
  );
}
