import { useRef, useState } from 'react';
import { useHasPlan } from '@/billing/ui';
import { Banner, Button, Screen, type Scroller } from '@/components';
import { withJob, type JobPageProps } from '@/jobs/ui';
import type { Output } from '../../constants/outputs';
import { getDisabledReason } from '../../helpers/outputs.helper';
import { useGenerateExport } from '../../hooks/useGenerateExport';
import { FinishedFiles } from './ui/FinishedFiles';
import { HashBanner } from './ui/HashBanner';
import { OutputChecklist } from './ui/OutputChecklist';
import { PreviewNotice } from './ui/PreviewNotice';
import { RunProgress } from './ui/RunProgress';
import { ScrollAnchor } from './ui/ScrollAnchor';

const Export = ({ job }: JobPageProps<'Export'>) => {
  const hasPlan = useHasPlan();
  const scrollRef = useRef<Scroller>(null);
  const [checkedOutputs, setCheckedOutputs] = useState<Output[]>(['report']);
  const { generateFiles, cancelExport, progress, files, error } = useGenerateExport(job.id);
  const outputs = checkedOutputs.filter(output => !getDisabledReason(output, job, hasPlan));

  return (
    <Screen
      title="Export"
      subtitle={job.customerName}
      scrollRef={scrollRef}
      footer={
        progress ? (
          <RunProgress progress={progress} onCancel={cancelExport} />
        ) : (
          <>
            {error && <Banner tone="danger" title="The export failed" message={error.message} />}
            <Button
              title="Generate and share"
              icon="export-variant"
              disabled={outputs.length === 0}
              onPress={() => generateFiles(outputs)}
            />
          </>
        )
      }>
      <HashBanner job={job} />
      <OutputChecklist
        job={job}
        selected={outputs}
        readOnly={!!progress}
        onChange={setCheckedOutputs}
      />
      {!hasPlan && <PreviewNotice disabled={!!progress} />}
      {files[0] && (
        <>
          {/* The path changes with each run, so each run scrolls to its files. */}
          <ScrollAnchor key={files[0].path} scrollRef={scrollRef} />
          <FinishedFiles files={files} />
        </>
      )}
    </Screen>
  );
};

export const ExportPage = withJob(Export);
