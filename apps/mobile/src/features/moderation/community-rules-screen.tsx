import Baby from 'lucide-react-native/icons/baby';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useOpenExternalApp } from '../calendar/use-open-external-app';

const RULES = [
  {
    icon: Heart,
    title: 'Be kind',
    subtitle: 'Every pace is welcome. No harassment, hate, threats or sexual content.',
  },
  {
    icon: Baby,
    title: 'Protect children',
    subtitle: 'Don’t post the name, photo or whereabouts of anyone under 18.',
  },
  {
    icon: Camera,
    title: 'Ask before you share',
    subtitle: 'Get a yes before posting someone’s photo or personal details.',
  },
  {
    icon: Footprints,
    title: 'Keep it about the club',
    subtitle: 'No ads, spam or chain messages.',
  },
  {
    icon: Flag,
    title: 'Report what crosses the line',
    subtitle:
      'Use the menu on any post, comment or message. The author never learns who reported. Coaches see it even if it is then deleted, and can hide it or suspend the account.',
  },
];

export function CommunityRulesScreen(): ReactNode {
  const { contactEmail } = useAccount().club;
  const openMailApp = useOpenExternalApp('This device has no mail app');
  return (
    <Screen>
      <ListCard>
        {RULES.map((rule) => (
          <ListRow key={rule.title} {...rule} />
        ))}
      </ListCard>
      <Section title="Contact the club">
        <ListCard>
          {contactEmail ? (
            <ListRow
              icon={Mail}
              title={contactEmail}
              onPress={() => openMailApp(`mailto:${contactEmail}`)}
            />
          ) : (
            <ListRow
              icon={Mail}
              title="Talk to a coach"
              subtitle="The club has no contact address yet."
            />
          )}
        </ListCard>
      </Section>
    </Screen>
  );
}
