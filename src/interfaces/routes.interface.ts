import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface OfJob {
  jobId: string;
}

export type TabName = 'Jobs' | 'Chemicals' | 'Templates' | 'Settings';

export type Routes = Record<TabName, undefined> & {
  Welcome: undefined;
  Profile: undefined;
  About: undefined;
  DamageTypes: undefined;
  Plans: undefined;
  Backup: undefined;
  Restore: undefined;

  NewJob: { copyOf: string } | undefined;
  EditJob: OfJob;
  Job: OfJob;
  WalkAround: OfJob;
  Camera: OfJob & { stopId: string; retakeOf?: string };
  Photo: OfJob & { photoId: string };
  AfterShots: OfJob;
  AfterCamera: OfJob & { beforeId: string };
  Pair: OfJob & { beforeId: string };

  Waiver: OfJob;
  Signing: OfJob;
  Absence: OfJob;
  NoticeCamera: OfJob;
  Template: { templateId: string };
  Clause: { templateId: string; clauseKey?: string };

  ChemicalLog: OfJob;
  ChemicalEntry: OfJob & { entryId?: string };
  Export: OfJob;
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A page and its parameters. */
export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];
