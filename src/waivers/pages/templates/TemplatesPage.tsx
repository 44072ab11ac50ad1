import { TabPage } from '@/components';

export const TemplatesPage = () => <TabPage title="Templates" icon="clipboard-text-outline" />;
