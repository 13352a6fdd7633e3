import type { noticesContract } from '@runclub/contract/features/notices';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { createAnnouncement } from './create-announcement';
import { deleteAnnouncement } from './delete-announcement';
import { checkPushReceiptsJob, deliverNoticesJob } from './delivery-jobs';
import { getUnreadNotices } from './get-unread-notices';
import { listAnnouncements } from './list-announcements';
import { listNotices } from './list-notices';
import { mailNoticeJob } from './mail-notice-job';
import { markNoticesRead } from './mark-notices-read';
import { getNoticeSettings, updateNoticeSetting } from './notice-settings';
import { purgeNoticesJob } from './purge-notices-job';
import { sendRemindersJob } from './send-reminders-job';
import { setPushToken } from './set-push-token';

export const noticeHandlers: Handlers<typeof noticesContract> = {
  listNotices,
  getUnreadNotices,
  markNoticesRead,
  getNoticeSettings,
  updateNoticeSetting,
  setPushToken,
  listAnnouncements,
  createAnnouncement,
  deleteAnnouncement,
};

export const noticeJobs: Job<unknown>[] = [
  deliverNoticesJob,
  checkPushReceiptsJob,
  mailNoticeJob,
  sendRemindersJob,
  purgeNoticesJob,
];
