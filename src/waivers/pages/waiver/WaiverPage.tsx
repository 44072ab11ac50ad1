import { Screen } from '@/components';

export const WaiverPage = () => <Screen title="Waiver" />;
