import { formatDateTime } from '@/helpers/time.helper';
import { JOBS_CACHE_DIRECTORY } from '@/jobs';
import { changeSettings } from '@/profile';
import type { Notice, Workspace } from '@/storage';
import { clearAway, SCRATCH } from '../api/scratch.api';
import {
  describeContents,
  describeFlaw,
  getLastBackupSettings,
  JUST_RESTORED,
  MANIFEST,
  manifestSchema,
  shortened,
} from '../helpers/manifest.helper';

const CUT_OFF = {
  backup: {
    title: 'The backup did not finish',
    message:
      'The app closed part of the way through. Your jobs are whole. Back up again from Settings.',
  },
  restore: {
    title: 'The restore did not finish',
    message: 'The app closed part of the way through. Your jobs are as they were before it.',
  },
} satisfies Record<string, Notice>;

const completeRestore = async (workspace: Workspace, manifestPath: string) => {
  const paragraphs: string[] = [];
  try {
    const manifest = manifestSchema.parse(
      JSON.parse(await workspace.services.files.readText(manifestPath))
    );
    const { createdAt, flaws, settings } = manifest;
    paragraphs.push(
      `From ${formatDateTime(createdAt, settings.dateOrder)}\n${describeContents(manifest)}`
    );
    paragraphs.push(
      flaws.length === 0
        ? 'Every photo and seal matches its hash.'
        : [
            'These problems date from before the backup:',
            ...shortened(flaws.map(describeFlaw)),
          ].join('\n• ')
    );
    await changeSettings(workspace, { ...settings, ...getLastBackupSettings(manifest) });
  } catch {
    paragraphs.push('The backup’s units and theme could not be applied. Check them in Settings.');
  }
  workspace.tell({ title: 'Backup restored', message: paragraphs.join('\n\n') });
};

/** At launch: completes a restore that has just switched over, or clears up after a crash. */
export const finishTransfers = async (workspace: Workspace): Promise<void> => {
  const { dataFolder, services } = workspace;
  const manifestPath = `${dataFolder}/${JUST_RESTORED}`;
  const [restored, restoring, backingUp] = await Promise.all(
    [manifestPath, SCRATCH.restore, SCRATCH.backup].map(path => services.files.exists(path))
  );

  if (restored) {
    await completeRestore(workspace, manifestPath);
    // The cached thumbnails and paired images were rendered from the replaced data.
    await clearAway(workspace, SCRATCH.restore, JOBS_CACHE_DIRECTORY, manifestPath);
  } else if (restoring) {
    workspace.tell(CUT_OFF.restore);
    await clearAway(workspace, SCRATCH.restore);
  }

  if (backingUp) {
    workspace.tell(CUT_OFF.backup);
    await clearAway(workspace, `${dataFolder}/${MANIFEST}`, SCRATCH.backup);
  }
};
