import { Screen } from '@/components';

export const NoticeCameraPage = () => <Screen title="NoticeCamera" />;
