import { Screen } from '@/components';

export const ExportPage = () => <Screen title="Export" />;
