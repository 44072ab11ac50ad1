import { Screen } from '@/components';

export const CameraPage = () => <Screen title="Camera" />;
