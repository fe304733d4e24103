import dayjs from "dayjs";
import { useState, type ReactElement } from "react";

import { ActionRow } from "../../components/ActionRow";
import { AppText } from "../../components/AppText";
import { CardSection } from "../../components/CardSection";
import { Sheet } from "../../components/overlay/Sheet";
import type { StoredData } from "../../data/schemas";
import { useAppStore } from "../../data/storeHooks";
import { toastShown } from "../../data/toastSlice";
import { useServices } from "../../services/ServicesContext";
import { formatBackup, readBackup } from "./backupFile";
import { ImportPreview } from "./ImportPreview";
import { planImport, type ImportPlan } from "./mergeBackup";

type PendingImport = { backup: StoredData; plan: ImportPlan } | { error: string };

function prepareImport(current: StoredData, backup: StoredData): PendingImport {
  const plan = planImport(current, backup);
  return plan.limitError === null ? { backup, plan } : { error: plan.limitError };
}

export function BackupSection(): ReactElement {
  const store = useAppStore();
  const { files, getCurrentDate } = useServices();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);
  const closeSheet = (): void => setPendingImport(null);

  // Shows no success message: the share sheet also resolves when it is cancelled.
  async function exportBackup(): Promise<void> {
    const date = getCurrentDate();
    try {
      await files.shareJsonFile(
        `nibble-backup-${dayjs(date).format("YYYY-MM-DD")}.json`,
        formatBackup(store.getState(), date),
      );
    } catch {
      store.dispatch(toastShown({ message: "Couldn't export the backup", isError: true }));
    }
  }

  async function pickBackup(): Promise<void> {
    const result = await files
      .pickFile()
      .then((file) => file && readBackup(file))
      .catch(() => ({ isValid: false, error: "Nibble couldn't open this file as text." }) as const);
    if (result)
      setPendingImport(result.isValid ? prepareImport(store.getState(), result.data) : result);
  }

  return (
    <>
      <CardSection title="Backup">
        <ActionRow
          title="Export a backup"
          description="Everything, in one file"
          icon="share-outline"
          onPress={exportBackup}
        />
        <ActionRow
          title="Import a backup"
          description="Adds to what you have"
          icon="download-outline"
          onPress={pickBackup}
        />
      </CardSection>
      {pendingImport &&
        ("error" in pendingImport ? (
          <Sheet title="Couldn't import" onClose={closeSheet}>
            <AppText role="alert" color="error">
              {pendingImport.error}
            </AppText>
            <AppText color="secondaryText">Nothing was changed.</AppText>
          </Sheet>
        ) : (
          <Sheet title="Import this backup?" onClose={closeSheet}>
            <ImportPreview {...pendingImport} />
          </Sheet>
        ))}
    </>
  );
}
