import { expect } from '@playwright/test';
import { seedDemoClub } from '@runclub/server/dev/demo/index';
import { runInTransaction } from '@runclub/server/src/context';
import { expectAccessible, openAs } from './support/actions';
import { test } from './support/fixtures';

const UNFOCUSABLE_CONTROLS =
  ':is([role=button], [role=tab], [role=radio], [role=checkbox], [role=link]):not([tabindex="0"], a[href], [aria-disabled=true])';

const TAB_PATHS = '/ /schedule /training /training?view=library /community /coach';

const PATHS_BY_AREA = {
  tabs: `${TAB_PATHS} /community?view=chats /coach?view=tools /coach?view=admin`,
  profile: `/profile /profile/name /profile/emergency-phone /profile/notifications /profile/calendar
    /profile/blocked /profile/privacy /membership /notices`,
  family: `/family /family/new /family/:child /family/:child/edit /family/:child/consent
    /family/:child/guardian /athletes/:child/race-time /athletes/:athlete
    /athletes/:athlete/practices /athletes/:athlete/results/:result`,
  community: `/wall/new /wall/:post /report/post/:post /community/rules /practices/:practice/chat
    /coach/moderation /coach/announce`,
  training: `/library/routines/:routine /library/routines/:routine/edit /library/plans/:plan
    /library/plans/:plan/edit /coach/workouts /coach/workouts/:workout /practices/:practice/workout`,
  practice: `/practices/:practice /practices/:practice/edit /practices/:practice/roster
    /practices/:practice/groups /practices/:practice/track-sheet /practices/:practice/time-trial
    /practices/:practice/everyone-back /practices/:practice/waitlist /coach/past-practices`,
  reports: `/coach/results /coach/reports /coach/reports/away`,
  admin: `/admin/club /admin/prices /admin/consent /admin/guardians /admin/import /admin/log
    /admin/members /admin/members/new /admin/members/:member /admin/members/:member/email
    /admin/members/:member/membership /admin/members/:member/payment`,
};

/** Seeds the demo club, and returns an admin with the ids that the paths' parameters stand for. */
async function arrangeDemo(club) {
  await runInTransaction(club.getContext(), seedDemoClub);
  const admin = await club.addUser({ role: 'admin' });
  const findRow = (table, columns, filter) =>
    club.db
      .selectFrom(table)
      .select(columns)
      .where((eb) => eb.and(filter))
      .executeTakeFirstOrThrow();

  const practice = await findRow('practices', ['id', 'workout_id'], {
    date: club.getContext().today,
    program: 'adult',
  });
  const result = await findRow('results', ['id', 'athlete_id'], { distance: '5k' });
  const ids = {
    practice: practice.id,
    workout: practice.workout_id,
    result: result.id,
    athlete: result.athlete_id,
    child: await club.addChild(admin),
    post: (await findRow('posts', 'id', { visibility: 'visible' })).id,
    routine: (await findRow('library_items', 'id', { category: 'strength' })).id,
    plan: (await findRow('library_items', 'id', { category: 'plan' })).id,
    member: (await findRow('members', 'id', { email: 'member@example.com' })).id,
  };
  return { admin, ids };
}

async function expectScreensAccessible(page, club, pathList) {
  const { admin, ids } = await arrangeDemo(club);
  await openAs(page, admin, '/health');

  for (const pattern of pathList.split(/\s+/)) {
    await test.step(pattern, async () => {
      const path = pattern.replace(/:(\w+)/g, (_match, name) => ids[name]);
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

      await expect(page).toHaveURL(path);
      await expect(page.locator(UNFOCUSABLE_CONTROLS)).toHaveCount(0);
      await expectAccessible(page);
    });
  }
}

for (const [area, pathList] of Object.entries(PATHS_BY_AREA)) {
  test(`the ${area} screens open by address, without a serious axe fault`, async ({
    page,
    club,
  }) => {
    await expectScreensAccessible(page, club, pathList);
  });
}

test.describe('on a laptop in the dark theme', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 1280, height: 800 } });

  test('the tabs have no serious axe fault', async ({ page, club }) => {
    await expectScreensAccessible(page, club, TAB_PATHS);
  });
});

test('a member books with the keyboard alone', async ({ page, club }) => {
  await club.addPractice();
  await openAs(page, await club.addUser());

  for (const name of ['Find a practice', /Track night/, 'Book']) {
    const button = page.getByRole('button', { name, exact: true });
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await button.evaluate((element) => element.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0] });
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeVisible();
});
