import { Screen } from '@/components';

export const TemplatePage = () => <Screen title="Template" />;
