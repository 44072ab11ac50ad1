import { Screen } from '@/components';

export const AfterCameraPage = () => <Screen title="AfterCamera" />;
