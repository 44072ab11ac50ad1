import { TabPage } from '@/components';

export const SettingsPage = () => <TabPage title="Settings" icon="clipboard-text-outline" />;
