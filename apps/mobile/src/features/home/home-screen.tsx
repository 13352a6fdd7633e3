import { getWeekStart } from '@runclub/domain/calendar';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useIsInitialRender } from '../../ui/use-is-initial-render';
import { MembershipBanner } from '../billing/membership-banner';
import { FamilyPrompts } from '../families/family-prompts';
import { NextPlanSession } from '../library/next-plan-session';
import { SetupChecklist } from '../members/setup-checklist';
import { AnnouncementDigest } from '../notices/announcements';
import { PracticeRow } from '../practices/practice-row';
import { PersonalWorkout } from '../workouts/personal-workout';
import { HomeLinks } from './home-links';
import { NextPracticeCard } from './next-practice-card';
import { StatusLinks } from './status-links';

/** Keeps the schedule and this week's workouts on the device, whether or not their tabs are opened. */
function TabPrefetcher(): ReactNode {
  const { permissions } = useAccount();
  useBackendQuery('schedule', {});
  useBackendQuery(
    'listWeekWorkouts',
    { weekStart: getWeekStart(useToday()) },
    { enabled: permissions.train },
  );
  return null;
}

export function HomeScreen(): ReactNode {
  const { permissions, suspensionReason } = useAccount();
  const query = useBackendQuery('home', {});
  const isInitialRender = useIsInitialRender();

  const home = query.data;
  const [nextPractice, ...laterPractices] = home?.bookedPractices ?? [];
  // A workout reaches the bottom of a phone's screen.
  const endsAtWorkout = isInitialRender && Boolean(home?.todaysWorkout);

  return (
    <Screen query={query} skeletonHeights={[48, 160, 300]}>
      {home && <StatusLinks unreadChats={home.unreadChats} />}
      {suspensionReason !== null && (
        <Banner
          tone="danger"
          message={`Your account is suspended, so you can’t post or book. Reason: ${suspensionReason}`}
        />
      )}
      <MembershipBanner />
      {permissions.admin && <SetupChecklist />}
      <FamilyPrompts />
      {home && <NextPracticeCard practice={nextPractice} />}
      <AnnouncementDigest />
      {home?.todaysWorkout && (
        <Section title="Today’s workout">
          <PersonalWorkout workout={home.todaysWorkout} />
        </Section>
      )}
      {!endsAtWorkout && (
        <>
          {permissions.train && <NextPlanSession />}
          {laterPractices.length > 0 && (
            <Section title="Also booked">
              <ListCard>
                {laterPractices.map((practice) => (
                  <PracticeRow key={practice.id} practice={practice} showDay />
                ))}
              </ListCard>
            </Section>
          )}
          <HomeLinks />
        </>
      )}
      {!isInitialRender && <TabPrefetcher />}
    </Screen>
  );
}
