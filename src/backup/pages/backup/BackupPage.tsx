import { Screen } from '@/components';

export const BackupPage = () => <Screen title="Backup" />;
