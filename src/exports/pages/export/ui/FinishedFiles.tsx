import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Row, Section } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import { formatBytes } from '@/helpers/units.helper';
import { useAction, useLayout } from '@/hooks';
import { openFile, shareFiles } from '../../../actions/share-files.action';
import type { ExportedFile } from '../../../interfaces/export-run.interface';
import { OUTPUT_ICONS } from './output-icons';

const PAGE_SIZE = 12;

const isImage = (file: ExportedFile) => file.output === 'pairImages';

export const FinishedFiles = ({ files }: { files: ExportedFile[] }) => {
  const { isNarrow } = useLayout();
  const open = useAction(openFile);
  const share = useAction(shareFiles);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // There can be hundreds of paired images, so they sort last.
  const sortedFiles = [...files.filter(file => !isImage(file)), ...files.filter(isImage)];

  return (
    <Section title="Finished files">
      {sortedFiles.slice(0, visibleCount).map(file => (
        <Row
          key={file.path}
          role="group"
          aria-label={file.title}
          icon={isNarrow ? undefined : OUTPUT_ICONS[file.output]}
          title={file.title}
          subtitle={dotted(formatBytes(file.bytes), file.watermark)}
          trailing={
            <View className="flex-row gap-2">
              <IconButton
                variant="quiet"
                icon="eye-outline"
                label={`Open ${file.title}`}
                onPress={() => open.mutate(file)}
              />
              <IconButton
                variant="quiet"
                icon="export-variant"
                label={`Share ${file.title}`}
                onPress={() => share.mutate([file])}
              />
            </View>
          }
        />
      ))}
      {files.length > visibleCount && (
        <Button
          title={`Show ${Math.min(PAGE_SIZE, files.length - visibleCount)} more`}
          variant="plain"
          size="sm"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {files.length > 1 && (
        <Button
          title={`Share all ${countOf(files.length, 'file')}`}
          variant="quiet"
          size="md"
          icon="export-variant"
          onPress={() => share.mutate(sortedFiles)}
        />
      )}
    </Section>
  );
};
