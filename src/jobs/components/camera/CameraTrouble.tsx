import { Button, Card, Placeholder, ScrollBody } from '@/components';
import { useAction } from '@/hooks';

interface Props {
  /** Null when the cause is a refused permission. */
  error: Error | null;
  onRetry: () => void;
}

/** Stands in the viewfinder's place when there is no camera to show. */
export const CameraTrouble = ({ error, onRetry }: Props) => {
  const settings = useAction(({ services }) => services.system.openSettings());
  return (
    <ScrollBody className="w-full" contentContainerClassName="grow items-center justify-center p-4">
      <Card padding="none" className="w-full max-w-90">
        {error ? (
          <Placeholder
            icon="camera-off-outline"
            tone="danger"
            title="The camera isn’t working"
            message={error.message}>
            <Button title="Try again" onPress={onRetry} />
          </Placeholder>
        ) : (
          <Placeholder
            icon="camera-off-outline"
            tone="warning"
            title="Camera access is off"
            message="Asfound needs the camera to photograph the property. Allow it in the system settings, then come back.">
            <Button title="Open settings" icon="cog-outline" onPress={() => settings.mutate()} />
          </Placeholder>
        )}
      </Card>
    </ScrollBody>
  );
};
