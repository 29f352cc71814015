import { getAgendaItemState, isTestDrive } from '@showlane/domain/activities/agendaItemState';
import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import orderBy from 'lodash/orderBy';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ACTIVITY_APPEARANCE, STATUS_TONES } from '../../constants/prospectAppearance';
import { i18n } from '../../locales/i18n';

const { t } = i18n;
const CLOSED_STATUS_ICONS = { won: Trophy, lost: CircleX };

function getItemRoute(item, isEditable) {
  if (isTestDrive(item)) return ['BookingDetail', { bookingId: item.id }];
  if (isEditable && item.done_at)
    return ['ActivityForm', { prospectId: item.prospect_id, activityId: item.id }];
  return null;
}

function describeAgendaItem(item, isEditable) {
  const type = t(`activityTypes.${item.type}`);
  const isCancelled = getAgendaItemState(item) === 'cancelled';
  return {
    key: item.id,
    time: item.done_at ?? item.cancelled_at ?? item.due_at,
    icon: ACTIVITY_APPEARANCE[item.type].icon,
    tone: isCancelled ? 'neutral' : ACTIVITY_APPEARANCE[item.type].tone,
    title: isCancelled ? t('timeline.cancelled', { type }) : type,
    detail: item.note,
    syncState: item.sync_state,
    route: getItemRoute(item, isEditable),
  };
}

const describeQuote = (quote) => ({
  key: quote.id,
  time: quote.created_at,
  icon: FileText,
  tone: 'warning',
  title: t('timeline.quoteSaved', { reference: quote.reference }),
  detail: quote.title,
  route: ['Quote', { quoteId: quote.id }],
});

const describeStatusChange = (change) => ({
  key: `status-${change.id}`,
  time: change.changed_at,
  icon: CLOSED_STATUS_ICONS[change.status] ?? TrendingUp,
  tone: STATUS_TONES[change.status],
  title: t(isOpenStatus(change.previous_status) ? 'timeline.movedTo' : 'timeline.reopenedAs', {
    status: t(`prospectStatuses.${change.status}`),
  }),
  detail: change.user_name,
});

const describeConsentChange = (change) => ({
  key: `consent-${change.id}`,
  time: change.changed_at,
  icon: change.granted ? ShieldCheck : ShieldOff,
  tone: 'neutral',
  title: t(change.granted ? 'timeline.consentGiven' : 'timeline.consentWithdrawn', {
    channel: t(`channels.${change.channel}`),
  }),
  detail: change.user_name,
});

const describeCreation = (prospect) => ({
  key: 'creation',
  time: prospect.created_at,
  icon: UserPlus,
  tone: 'neutral',
  title: t('timeline.added'),
  detail: t(`prospectSources.${prospect.source}`),
});

/** Merges a prospect's history, newest first. An event's `route` holds arguments for navigate. */
export function buildTimeline(prospect, { isEditable }) {
  const pastItems = prospect.agenda_items.filter((item) => getAgendaItemState(item) !== 'open');
  const events = [
    ...prospect.status_changes.map(describeStatusChange),
    ...prospect.quotes.map(describeQuote),
    ...pastItems.map((item) => describeAgendaItem(item, isEditable)),
    ...prospect.consent_changes.map(describeConsentChange),
  ];
  return [...orderBy(events, (event) => new Date(event.time), 'desc'), describeCreation(prospect)];
}
