import { Screen } from '@/components';

export const SigningPage = () => <Screen title="Signing" />;
