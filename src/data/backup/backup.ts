import {
  childrenToRestore,
  entriesToRestore,
  restoreQuestions,
  type RestoreQuestions,
} from '../../domain/backup/planRestore';
import {
  LARGEST_BACKUP_MB,
  readBackup,
  type Backup,
  type BackupProblem,
} from '../../domain/backup/readBackup';
import { writeBackup, type AllData } from '../../domain/backup/writeBackup';
import { toCalendarDate } from '../../domain/children/age';
import { buildProfiles, findProfile } from '../../domain/children/profile';
import { canChange, DELETED_FROM_FAMILY, isShared } from '../../domain/family/family';
import { ENTRY_KINDS } from '../../domain/records';
import type { PickedFile, TextFile } from '../device/device';
import { mergeChildren } from '../services/children';
import { putRows, selectById, selectByIds, selectEverything, selectRecords } from '../store/rows';
import { medicineSettings, type Database } from '../store/schema';
import type { Store } from '../store/store';
import type { Transaction } from '../store/Transaction';

const loadAllData = async (db: Database): Promise<AllData> => ({
  ...(await selectEverything(db)),
  medicineSettings: await db.select().from(medicineSettings),
});

export async function exportFile(store: Store): Promise<TextFile> {
  const now = store.device.now();
  const text = writeBackup(await store.read(loadAllData), now);
  return { name: `feverlight-backup-${toCalendarDate(now)}.json`, type: 'application/json', text };
}

export interface OpenedBackup {
  backup: Backup;
  questions: RestoreQuestions;
}

/** Reads and checks a file. Nothing changes until `restoreBackup`. */
export async function openBackup(store: Store, file: PickedFile): Promise<OpenedBackup | BackupProblem> {
  if (file.size > LARGEST_BACKUP_MB * 1e6) return { cause: 'tooLarge' };
  const backup = readBackup(await file.text());
  if ('cause' in backup) return backup;
  const onPhone = await store.read((db) => selectRecords(db, 'children'));
  return { backup, questions: restoreQuestions(backup.children, onPhone) };
}

async function bringBack(tx: Transaction, ids: string[]) {
  for (const child of await selectByIds(tx.db, 'children', ids)) {
    // Another member's delete stands for the family, so the child returns on this phone alone.
    if (child.deleted)
      await tx.edit(
        'children',
        child,
        canChange(child, child, tx.settings) ? {} : { familyId: DELETED_FROM_FAMILY },
      );
  }
}

/** Resolves to whether anything changed. */
export async function restoreBackup(
  tx: Transaction,
  backup: Backup,
  answers: RestoreQuestions,
): Promise<boolean> {
  await tx.put(
    'children',
    childrenToRestore(backup.children, await selectRecords(tx.db, 'children'), tx.settings),
  );
  const profiles = buildProfiles(backup.children, []);
  const broughtBack = answers.bringBack.flatMap(({ id }) => findProfile(profiles, id)?.ids ?? []);
  await bringBack(tx, broughtBack);
  for (const { existing, restored } of answers.sameChild) {
    if ((await selectById(tx.db, 'children', restored.id))?.deleted) continue;
    // The profile that a family knows, or may know, is the one that stays.
    const [duplicate, into] = isShared(existing, tx.settings) ? [restored, existing] : [existing, restored];
    await mergeChildren(tx, duplicate.id, into.id);
  }

  const entries = entriesToRestore(backup, await loadAllData(tx.db), tx.settings, broughtBack);
  for (const kind of ENTRY_KINDS) await tx.put(kind, entries[kind]);
  await putRows(tx.db, medicineSettings, entries.medicineSettings);
  tx.emptiesLog = true;
  return (tx.recordsChanged ||= entries.medicineSettings.length > 0);
}
