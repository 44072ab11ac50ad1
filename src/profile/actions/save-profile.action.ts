import { accept } from '@/helpers/input.helper';
import type { Profile, Workspace } from '@/storage';
import { LOGOS, profileDocument, profileFile } from '../api/profile.api';
import { businessSchema } from '../helpers/business.helper';

/** A waiver has its own copy of the logo, so only this save and the one before it need theirs. */
const removeOtherLogos = async (workspace: Workspace, kept: (Profile | null)[]) => {
  const { files } = workspace.services;
  for (const { name } of await files.list(profileFile(workspace, LOGOS))) {
    const path = `${LOGOS}/${name}`;
    if (kept.every(profile => profile?.logo?.path !== path)) {
      await files.remove(profileFile(workspace, path));
    }
  }
};

export const saveProfile = async (workspace: Workspace, input: Profile): Promise<Profile> => {
  const profile = accept(businessSchema, input);
  const document = profileDocument(workspace);
  const before = await document.read().catch(() => document.setAside());
  await document.update(() => profile);
  await Promise.allSettled([removeOtherLogos(workspace, [before, profile])]);
  return profile;
};
