import type { NoticeKind } from '@runclub/domain/notice';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconSource } from '../../ui/icon';

interface NoticeKindRow {
  icon: IconSource;
  title: string;
  subtitle: string;
}

export const NOTICE_KIND_ROWS: Record<NoticeKind, NoticeKindRow> = {
  practiceChange: { icon: CalendarX, title: 'Practice changes', subtitle: 'Cancelled or moved' },
  reminder: { icon: AlarmClock, title: 'Reminders', subtitle: 'Before a booked practice' },
  waitlist: { icon: Hourglass, title: 'Waitlist', subtitle: 'When a spot opens' },
  announcement: { icon: Megaphone, title: 'Announcements', subtitle: 'From the coaches' },
  chat: { icon: MessagesSquare, title: 'Practice chat', subtitle: 'New messages, bundled' },
  comment: { icon: MessageCircle, title: 'Comments', subtitle: 'On your posts' },
  pickup: { icon: UserRoundCheck, title: 'Pick-up', subtitle: 'When your child is signed out' },
  family: { icon: UsersRound, title: 'Family', subtitle: 'Guardians and consent' },
  membership: { icon: CreditCard, title: 'Membership', subtitle: 'Renewals and payments' },
  moderation: { icon: Flag, title: 'Moderation', subtitle: 'Reports and reviews' },
};
