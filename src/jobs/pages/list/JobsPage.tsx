import { TabPage } from '@/components';

export const JobsPage = () => <TabPage title="Jobs" icon="clipboard-text-outline" />;
