import { resolveNotificationSettings } from "@hotcue/core/rules/notificationSettings";
import { getVenueTime, type AppContext } from "../../context.ts";
import { runInTransaction } from "../../db/database.ts";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { sendMail } from "../../mail.ts";
import { findUserWithTier, type UserRow } from "../users/repository.ts";
import {
  composeNotification,
  type Notification,
} from "./composeNotification.ts";
import {
  claimDueReminders,
  deletePastReminders,
  type NotificationRequest,
} from "./reminderRepository.ts";

/** Returns false when push cannot reach `user`. */
async function trySendPush(
  { pushSender, logger }: AppContext,
  user: UserRow,
  { title, body }: Notification,
): Promise<boolean> {
  if (!pushSender || !user.pushToken) return false;
  try {
    await pushSender.send(user.pushToken, title, body);
    return true;
  } catch (error) {
    logger.warn({ err: error, userId: user.id }, "push delivery failed");
    return false;
  }
}

export const sendNotificationJob: JobDefinition<NotificationRequest> = {
  name: "send-notification",
  label: "Notification",
  async run(context, request) {
    const { user } =
      (await findUserWithTier(context.database, request.userId)) ?? {};
    if (
      !user ||
      !resolveNotificationSettings(user.notificationSettings)[request.kind]
    )
      return;
    const notification = await composeNotification(context, request, user);
    if (!notification || (await trySendPush(context, user, notification)))
      return;
    await sendMail(context, user, {
      subject: notification.title,
      heading: notification.title,
      paragraphs: [
        notification.body,
        "You can turn these messages off in Hotcue's Settings.",
      ],
      action: {
        label: "Open Hotcue",
        url: `${context.config.publicUrl}/app/${notification.screenPath}`,
      },
    });
  },
};

export const scheduleRemindersJob: JobDefinition = {
  name: "schedule-reminders",
  label: "Find due reminders",
  cron: "* * * * *",
  run: (context) =>
    runInTransaction(context.database, async (transaction) => {
      const venueTime = getVenueTime(context);
      await deletePastReminders(transaction, venueTime.now);
      await context.jobQueue.enqueueJobs(
        transaction,
        sendNotificationJob,
        await claimDueReminders(transaction, venueTime),
      );
    }),
};

export const NOTIFICATION_JOBS: JobDefinition[] = [
  scheduleRemindersJob,
  sendNotificationJob,
];
