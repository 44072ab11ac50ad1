import { Screen } from '@/components';

export const ProfilePage = () => <Screen title="Profile" />;
