import { Screen } from '@/components';

export const RestorePage = () => <Screen title="Restore" />;
