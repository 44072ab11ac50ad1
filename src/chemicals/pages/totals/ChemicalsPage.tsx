import { TabPage } from '@/components';

export const ChemicalsPage = () => <TabPage title="Chemicals" icon="clipboard-text-outline" />;
