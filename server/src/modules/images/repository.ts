import { and, eq, lt, notExists } from "drizzle-orm";
import { getOnlyRow, type Executor } from "../../db/database.ts";
import { images } from "../../db/schema/images.ts";
import { scheduleSlots } from "../../db/schema/schedule.ts";
import { events } from "../../db/schema/ticketing.ts";

export async function insertImage(
  executor: Executor,
  image: typeof images.$inferInsert,
): Promise<string> {
  return getOnlyRow(
    await executor.insert(images).values(image).returning({ id: images.id }),
  ).id;
}

export async function findImageData(
  executor: Executor,
  imageId: string,
): Promise<Buffer | undefined> {
  const [image] = await executor
    .select({ data: images.data })
    .from(images)
    .where(eq(images.id, imageId));
  return image?.data;
}

export async function hasImage(
  executor: Executor,
  imageId: string,
): Promise<boolean> {
  return (await executor.$count(images, eq(images.id, imageId))) > 0;
}

export async function deleteUnusedImages(
  executor: Executor,
  createdBefore: string,
): Promise<void> {
  await executor
    .delete(images)
    .where(
      and(
        lt(images.createdAt, createdBefore),
        notExists(
          executor.select().from(events).where(eq(events.imageId, images.id)),
        ),
        notExists(
          executor
            .select()
            .from(scheduleSlots)
            .where(eq(scheduleSlots.graphicId, images.id)),
        ),
      ),
    );
}
