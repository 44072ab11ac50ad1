import { Screen } from '@/components';

export const PhotoPage = () => <Screen title="Photo" />;
