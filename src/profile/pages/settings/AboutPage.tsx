import { Screen } from '@/components';

export const AboutPage = () => <Screen title="About" />;
