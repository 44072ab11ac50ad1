import { newId } from '@/helpers/id.helper';
import type { Profile, Workspace } from '@/storage';
import { LOGOS, profileFile } from '../api/profile.api';

const LOGO_EDGE = 400;

/** Keeps the chosen picture as a small JPEG, for a profile to name. Null when none was chosen. */
export const pickLogo = async (workspace: Workspace): Promise<Profile['logo']> => {
  const { files, graphics, imagePicker } = workspace.services;
  const id = newId();
  const picked = `cache/picked/${id}`;
  await files.makeFolder('cache/picked');
  if (!(await imagePicker.pick(picked))) return null;

  try {
    const path = `${LOGOS}/${id}.jpg`;
    const file = profileFile(workspace, path);
    await files.makeFolder(profileFile(workspace, LOGOS));
    const size = await graphics.draw('shrink', {
      from: [picked],
      to: [file],
      input: { longEdge: LOGO_EDGE },
    });
    return { path, sha256: await files.sha256(file), ...size };
  } finally {
    await files.remove(picked);
  }
};
