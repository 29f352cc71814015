import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';

export const STATUS_TONES = {
  new: 'info',
  contacted: 'teal',
  test_drive: 'violet',
  quoted: 'warning',
  won: 'success',
  lost: 'neutral',
};

export const ACTIVITY_APPEARANCE = {
  call: { icon: Phone, tone: 'teal' },
  visit: { icon: Store, tone: 'info' },
  email: { icon: Mail, tone: 'warning' },
  sms: { icon: MessageSquare, tone: 'success' },
  meeting: { icon: Users, tone: 'info' },
  test_drive: { icon: KeyRound, tone: 'violet' },
};

export const DONE_APPEARANCE = { icon: Check, tone: 'neutral' };
