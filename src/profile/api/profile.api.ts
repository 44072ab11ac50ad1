import { Refusal } from '@/helpers/errors.helper';
import {
  perWorkspace,
  profileSchema,
  UnreadableDocument,
  workspaceDocument,
  type DocumentSpec,
  type Profile,
  type Workspace,
} from '@/storage';

export const PROFILE_KEY = ['profile'];

export const LOGOS = 'logos';

export const profileSpec = (dataFolder: string): DocumentSpec<Profile> => ({
  folder: `${dataFolder}/profile`,
  name: 'profile',
  title: 'your business profile',
  schema: profileSchema,
});

/** Where a file that the profile names is, for the file service. */
export const profileFile = (workspace: Workspace, path: string): string =>
  `${profileSpec(workspace.dataFolder).folder}/${path}`;

export const profileDocument = perWorkspace(workspace =>
  workspaceDocument(workspace, PROFILE_KEY, profileSpec(workspace.dataFolder))
);

export const readProfile = async (workspace: Workspace): Promise<Profile> => {
  const profile = await profileDocument(workspace)
    .read()
    .catch((error: unknown) => {
      if (!(error instanceof UnreadableDocument)) throw error;
      throw new Refusal(
        'Your business details can’t be read. Enter them again under Business profile in Settings.'
      );
    });
  if (!profile) throw new Refusal('Set up your business profile first.');
  return profile;
};
