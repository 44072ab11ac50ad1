import { Screen } from '@/components';

export const NewJobPage = () => <Screen title="NewJob" />;
