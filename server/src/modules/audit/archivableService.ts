import type { AppContext } from "../../context.ts";
import type { ArchivableRepository } from "../../db/archivable.ts";
import type { Transaction } from "../../db/database.ts";
import { requireRecord } from "../../http/refusal.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { runAuditedTransaction } from "./auditedTransaction.ts";
import { describeChanges } from "./describeChanges.ts";

type ServiceOptions<Row, Values> = {
  /** The lower-case noun for messages and audit entries. */
  recordLabel: string;
  repository: ArchivableRepository<Row, Values>;
  fieldLabels: Record<keyof Values, string>;
  /** Throws a RefusalError for `values` that the schema alone cannot reject. */
  validateValues?: (
    transaction: Transaction,
    values: Partial<Values>,
  ) => Promise<void>;
  /** Updates, or refuses because of, the records that refer to `row`. */
  prepareArchive?: (
    transaction: Transaction,
    row: Row,
    context: AppContext,
  ) => Promise<void>;
};

type ArchivableService<Row, Values> = {
  createRecord(
    context: AppContext,
    admin: SessionUser,
    values: Values,
  ): Promise<Row>;
  updateRecord(
    context: AppContext,
    admin: SessionUser,
    id: string,
    changes: Partial<Values>,
  ): Promise<Row>;
  archiveRecord(
    context: AppContext,
    admin: SessionUser,
    id: string,
  ): Promise<void>;
};

/** Creates the audited create, update and archive operations of an admin resource. */
export function createArchivableService<
  Row extends Values & { name: string },
  Values extends object,
>(options: ServiceOptions<Row, Values>): ArchivableService<Row, Values> {
  const {
    recordLabel,
    repository,
    fieldLabels,
    validateValues,
    prepareArchive,
  } = options;
  return {
    createRecord: (context, admin, values) =>
      runAuditedTransaction(
        context,
        admin,
        async (transaction, recordChange) => {
          await validateValues?.(transaction, values);
          const row = await repository.insertRow(transaction, values);
          await recordChange(`Added ${recordLabel} “${row.name}”`);
          return row;
        },
      ),
    updateRecord: (context, admin, id, changes) =>
      runAuditedTransaction(
        context,
        admin,
        async (transaction, recordChange) => {
          const row = requireRecord(
            await repository.lockById(transaction, id),
            recordLabel,
          );
          const changedFields = describeChanges<Values>(
            row,
            changes,
            fieldLabels,
          );
          if (!changedFields) return row;
          await validateValues?.(transaction, changes);
          await recordChange(
            `Changed ${recordLabel} “${row.name}”: ${changedFields}`,
          );
          return repository.updateRow(transaction, id, changes);
        },
      ),
    archiveRecord: (context, admin, id) =>
      runAuditedTransaction(
        context,
        admin,
        async (transaction, recordChange) => {
          const row = requireRecord(
            await repository.lockById(transaction, id),
            recordLabel,
          );
          await prepareArchive?.(transaction, row, context);
          await repository.updateRow(transaction, id, {
            archivedAt: context.clock.getCurrentTime().toISOString(),
          });
          await recordChange(`Removed ${recordLabel} “${row.name}”`);
        },
      ),
  };
}
