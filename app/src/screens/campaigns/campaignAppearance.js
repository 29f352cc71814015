import Mail from 'lucide-react-native/icons/mail';
import Mailbox from 'lucide-react-native/icons/mailbox';
import MessageSquare from 'lucide-react-native/icons/message-square';

export const CHANNEL_APPEARANCE = {
  email: { icon: Mail, tone: 'info' },
  sms: { icon: MessageSquare, tone: 'teal' },
  post: { icon: Mailbox, tone: 'violet' },
};

export const STATE_TONES = {
  draft: 'neutral',
  sending: 'warning',
  sent: 'success',
  exported: 'success',
  failed: 'danger',
};

/** Showlane posts no letters, so a post campaign is never shown as sent. */
export const getDisplayState = ({ channel, state }) =>
  channel === 'post' && state === 'sent' ? 'exported' : state;

export const hasDeliveries = ({ channel, state }) => channel !== 'post' && state !== 'draft';
