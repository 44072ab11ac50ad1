import { Row, Text } from '@/components';
import { formatBytes } from '@/helpers/units.helper';
import { useStorageUse } from '../../../hooks/useStorageUse';

export const StorageRow = () => {
  const { data, error } = useStorageUse();
  const unknown = error ? 'Could not be measured' : 'Measuring…';
  const free =
    data &&
    (data.free === null ? 'Jobs and photos' : `${formatBytes(data.free)} free on this phone`);
  return (
    <Row
      icon="database-outline"
      title="Storage used"
      subtitle={free ?? unknown}
      trailing={data && <Text variant="strong">{formatBytes(data.used)}</Text>}
    />
  );
};
