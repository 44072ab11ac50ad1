import { jobFile } from '@/jobs';
import { profileFile, readProfile } from '@/profile';
import { checkFile, type Profile, type Workspace } from '@/storage';

/** Today's profile, with its logo copied into the job's folder, out of reach of later changes. */
export const snapshotBusiness = async (workspace: Workspace, jobId: string): Promise<Profile> => {
  const { files } = workspace.services;
  const profile = await readProfile(workspace);
  if (!profile.logo) return profile;

  const { sha256 } = profile.logo;
  const path = `logo-${sha256.slice(0, 16)}.jpg`;
  const source = profileFile(workspace, profile.logo.path);
  const copy = jobFile(workspace, jobId, path);
  if ((await checkFile(files, copy, sha256)) !== 'ok') {
    // A damaged logo is no reason to keep a customer from signing.
    if ((await checkFile(files, source, sha256)) !== 'ok') return { ...profile, logo: null };
    await files.remove(copy);
    await files.copy(source, copy);
  }
  return { ...profile, logo: { ...profile.logo, path } };
};
