import { perform, type Request } from './operations';

onmessage = ({ data: { id, ...request } }: MessageEvent<Request & { id: number }>) =>
  perform(request).then(
    result => postMessage({ id, result }),
    error => postMessage({ id, error })
  );
