import { ask, Button, Waiting } from '@/components';
import { useAction } from '@/hooks';
import { NewerFormat } from '@/storage';
import { restartTemplates } from '../api/templates.api';
import type { useTemplates } from '../hooks/useTemplates';

/** Damaged templates must not keep every later customer from signing. */
export const WaitingForTemplates = ({ query }: { query: ReturnType<typeof useTemplates> }) => {
  const restart = useAction(restartTemplates);
  const askToRestart = async () => {
    const yes = await ask({
      title: 'Start over with the standard waiver?',
      message: 'Your own wording is not in it. Waivers already started or signed keep theirs.',
      yes: 'Start over',
      danger: true,
    });
    if (yes) restart.mutate();
  };
  return (
    <>
      <Waiting query={query} />
      {query.error && !(query.error instanceof NewerFormat) && (
        <Button title="Use the standard waiver" variant="quiet" size="md" onPress={askToRestart} />
      )}
    </>
  );
};
