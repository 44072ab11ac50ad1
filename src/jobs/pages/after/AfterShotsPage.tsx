import { Screen } from '@/components';

export const AfterShotsPage = () => <Screen title="AfterShots" />;
