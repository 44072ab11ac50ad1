import { Screen } from '@/components';

export const EditJobPage = () => <Screen title="EditJob" />;
