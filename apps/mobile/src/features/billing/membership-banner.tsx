import { useNavigation } from '@react-navigation/native';
import { formatDay } from '@runclub/domain/date-format';
import type { MembershipStatus } from '@runclub/domain/membership';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Banner } from '../../ui/banner';
import type { Tone } from '../../ui/theme';

type PromptedStatus = Exclude<MembershipStatus, 'active'>;

const PROMPTS: Record<PromptedStatus, { tone: Tone; message: string; label: string }> = {
  trial: {
    tone: 'accent',
    message: 'Your free week starts with the first practice that you book.',
    label: 'See plans',
  },
  pastDue: {
    tone: 'danger',
    message: 'Your membership is past due, so you can’t book practices.',
    label: 'Pay',
  },
  paused: { tone: 'warning', message: 'Your membership is paused.', label: 'Resume' },
  cancelled: { tone: 'muted', message: 'Your membership is cancelled.', label: 'Rejoin' },
  expired: { tone: 'muted', message: 'Your membership has expired.', label: 'Rejoin' },
};

export function MembershipBanner(): ReactNode {
  const navigation = useNavigation();
  const status = useAccount().membership?.status;
  const isTrial = status === 'trial';
  const billing = useBackendQuery('getBilling', {}, { enabled: isTrial }).data;
  if (!status || status === 'active' || (isTrial && !billing)) return null;

  const { tone, message, label } = PROMPTS[status];
  const trialEndsOn = isTrial && billing?.membership?.trialEndsOn;
  return (
    <Banner
      tone={tone}
      message={trialEndsOn ? `Your free week runs until ${formatDay(trialEndsOn)}.` : message}
      action={{ label, onPress: () => navigation.navigate('Membership') }}
    />
  );
}
