import { PLAN_NAMES, useEntitlement } from '@/billing/ui';
import { Row, Section, TabPage } from '@/components';
import { formatDate } from '@/helpers/time.helper';
import { useOpenItem, useOpenPages, useWorkspace } from '@/hooks';
import { UnitsRow } from '../../components/UnitsRow';
import { useProfile } from '../../hooks/useProfile';
import { useSettings } from '../../hooks/useSettings';
import { StorageRow } from './ui/StorageRow';
import { ThemeRow } from './ui/ThemeRow';

export const SettingsPage = () => {
  const { appVersion } = useWorkspace().services.system;
  const { lastBackupAt, dateOrder } = useSettings();
  const profile = useProfile().data;
  const { plan } = useEntitlement();
  const openItem = useOpenItem();
  const openPages = useOpenPages();
  const leadsTo = (name: 'Profile' | 'DamageTypes' | 'Backup' | 'Plans' | 'About') => ({
    highlighted: openItem?.name === name,
    onPress: () => openPages({ name }),
  });

  return (
    <TabPage title="Settings" icon="cog-outline">
      <Section title="Business">
        <Row
          icon="domain"
          title="Business profile"
          subtitle={profile?.name ?? 'Can’t be read'}
          {...leadsTo('Profile')}
        />
        <Row
          icon="map-marker-alert-outline"
          title="Damage types"
          subtitle="Choose what the picker offers"
          {...leadsTo('DamageTypes')}
        />
        <Row
          icon="check-decagram-outline"
          title="Plan"
          subtitle={plan === 'none' ? 'No plan · exports say “Preview”' : PLAN_NAMES[plan]}
          {...leadsTo('Plans')}
        />
      </Section>
      <Section title="Your records">
        <Row
          icon="backup-restore"
          title="Backup and restore"
          subtitle={
            lastBackupAt ? `Last backup ${formatDate(lastBackupAt, dateOrder)}` : 'Never backed up'
          }
          {...leadsTo('Backup')}
        />
        <StorageRow />
      </Section>
      <Section title="App">
        <UnitsRow />
        <ThemeRow />
        <Row
          icon="information-outline"
          title="About"
          subtitle={`Version ${appVersion} · Privacy`}
          {...leadsTo('About')}
        />
      </Section>
    </TabPage>
  );
};
