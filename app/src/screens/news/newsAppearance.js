import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Newspaper from 'lucide-react-native/icons/newspaper';

export const KIND_APPEARANCE = {
  news: { icon: Newspaper, tone: 'info' },
  newsletter: { icon: MailOpen, tone: 'teal' },
  training: { icon: GraduationCap, tone: 'violet' },
};
