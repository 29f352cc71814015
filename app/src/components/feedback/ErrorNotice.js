import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from './Notice';

/** Shows and announces `message`, and nothing when there is none. */
export const ErrorNotice = ({ message }) => {
  useAnnouncement(message);
  return message ? <Notice role="alert" tone="danger" message={message} /> : null;
};
