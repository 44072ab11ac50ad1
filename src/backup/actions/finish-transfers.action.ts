import { formatDateTime } from '@/helpers/time.helper';
import { changeSettings } from '@/profile';
import type { Notice, Workspace } from '@/storage';
import { clearAway, SCRATCH } from '../api/scratch.api';
import {
  describeContents,
  describeFlaw,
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

const welcomeBack = async (workspace: Workspace, note: string) => {
  const paragraphs: string[] = [];
  try {
    const manifest = manifestSchema.parse(
      JSON.parse(await workspace.services.files.readText(note))
    );
    const { createdAt, flaws, settings } = manifest;
    paragraphs.push(
      `From ${formatDateTime(createdAt, settings.dateOrder)}\n${describeContents(manifest)}`
    );
    paragraphs.push(
      flaws.length === 0
        ? 'Every photo and seal matches its hash.'
        : [
            'These were already like this when the backup was made:',
            ...shortened(flaws.map(describeFlaw)),
          ].join('\n• ')
    );
    await changeSettings(workspace, settings);
  } catch {
    paragraphs.push('The backup’s units and theme could not be applied. Check them in Settings.');
  }
  workspace.tell({ title: 'Backup restored', message: paragraphs.join('\n\n') });
};

/** At launch: completes a restore that has just switched over, or clears up after a crash. */
export const finishTransfers = async (workspace: Workspace): Promise<void> => {
  const { dataFolder, services } = workspace;
  const note = `${dataFolder}/${JUST_RESTORED}`;
  const [restored, restoring, backingUp] = await Promise.all(
    [note, SCRATCH.restore, SCRATCH.backup].map(path => services.files.exists(path))
  );

  if (restored) await welcomeBack(workspace, note);
  else if (restoring) workspace.tell(CUT_OFF.restore);
  if (restored || restoring) await clearAway(workspace, SCRATCH.restore, note);

  if (backingUp) {
    workspace.tell(CUT_OFF.backup);
    await clearAway(workspace, `${dataFolder}/${MANIFEST}`, SCRATCH.backup);
  }
};
