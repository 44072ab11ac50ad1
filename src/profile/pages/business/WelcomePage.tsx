import { Screen } from '@/components';

export const WelcomePage = () => <Screen title="Welcome" />;
