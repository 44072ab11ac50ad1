import type { ComponentType } from 'react';
import type { PageProps, Routes, TabName } from '@/interfaces';
import { BackupPage } from '@/backup/pages/backup/BackupPage';
import { RestorePage } from '@/backup/pages/restore/RestorePage';
import { PlansPage } from '@/billing/pages/plans/PlansPage';
import { ChemicalEntryPage } from '@/chemicals/pages/entry/ChemicalEntryPage';
import { ChemicalLogPage } from '@/chemicals/pages/log/ChemicalLogPage';
import { ChemicalsPage } from '@/chemicals/pages/totals/ChemicalsPage';
import { ExportPage } from '@/exports/pages/export/ExportPage';
import { AfterCameraPage } from '@/jobs/pages/after/AfterCameraPage';
import { AfterShotsPage } from '@/jobs/pages/after/AfterShotsPage';
import { PairPage } from '@/jobs/pages/after/PairPage';
import { CameraPage } from '@/jobs/pages/camera/CameraPage';
import { DamageTypesPage } from '@/jobs/pages/damage-types/DamageTypesPage';
import { EditJobPage } from '@/jobs/pages/details/EditJobPage';
import { NewJobPage } from '@/jobs/pages/details/NewJobPage';
import { JobPage } from '@/jobs/pages/job/JobPage';
import { JobsPage } from '@/jobs/pages/list/JobsPage';
import { PhotoPage } from '@/jobs/pages/photo/PhotoPage';
import { WalkAroundPage } from '@/jobs/pages/walk-around/WalkAroundPage';
import { ProfilePage } from '@/profile/pages/business/ProfilePage';
import { WelcomePage } from '@/profile/pages/business/WelcomePage';
import { AboutPage } from '@/profile/pages/settings/AboutPage';
import { SettingsPage } from '@/profile/pages/settings/SettingsPage';
import { AbsencePage } from '@/waivers/pages/absence/AbsencePage';
import { NoticeCameraPage } from '@/waivers/pages/absence/NoticeCameraPage';
import { SigningPage } from '@/waivers/pages/signing/SigningPage';
import { ClausePage } from '@/waivers/pages/templates/ClausePage';
import { TemplatePage } from '@/waivers/pages/templates/TemplatePage';
import { TemplatesPage } from '@/waivers/pages/templates/TemplatesPage';
import { WaiverPage } from '@/waivers/pages/waiver/WaiverPage';

export const TAB_PAGES: Record<TabName, ComponentType> = {
  Jobs: JobsPage,
  Chemicals: ChemicalsPage,
  Templates: TemplatesPage,
  Settings: SettingsPage,
};

export type PageName = Exclude<keyof Routes, TabName>;

export const PAGES: { [Name in PageName]: ComponentType<PageProps<Name>> } = {
  Welcome: WelcomePage,
  Profile: ProfilePage,
  About: AboutPage,
  DamageTypes: DamageTypesPage,
  Plans: PlansPage,
  Backup: BackupPage,
  Restore: RestorePage,
  NewJob: NewJobPage,
  EditJob: EditJobPage,
  Job: JobPage,
  WalkAround: WalkAroundPage,
  Camera: CameraPage,
  Photo: PhotoPage,
  AfterShots: AfterShotsPage,
  AfterCamera: AfterCameraPage,
  Pair: PairPage,
  Waiver: WaiverPage,
  Signing: SigningPage,
  Absence: AbsencePage,
  NoticeCamera: NoticeCameraPage,
  Template: TemplatePage,
  Clause: ClausePage,
  ChemicalLog: ChemicalLogPage,
  ChemicalEntry: ChemicalEntryPage,
  Export: ExportPage,
};

/** These hide the rail and the list. */
export const FULL_SCREEN_PAGES: (keyof Routes)[] = [
  'Camera',
  'AfterCamera',
  'NoticeCamera',
  'Photo',
  'Signing',
];
