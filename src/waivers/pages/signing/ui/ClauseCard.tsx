import { memo } from 'react';
import { View } from 'react-native';
import { Button, Card, FieldError, InkPad, InkView, Text } from '@/components';
import { useAction } from '@/hooks';
import type { Initials, Waiver } from '@/storage';
import { applyInitials, saveInitials } from '../../../actions/fill-waiver.action';
import { useSavedPad } from '../../../hooks/useSavedPad';
import { StepTitle } from './StepTitle';

interface Props {
  jobId: string;
  clause: Waiver['clauses'][number];
  number: number;
  initials: Initials | undefined;
  /** There are drawn initials to use. */
  canApply: boolean;
  /** Drawn on since the page last moved on, so more strokes may follow and the pad stays. */
  drawing: boolean;
  highlighted: boolean;
  onDraw: (clauseKey: string) => void;
  onMoveOn: (clauseKey: string) => void;
}

/**
 * A stroke must not change any card's height, or the pad would shift under the finger. The button
 * row is therefore always rendered, disabled until the first initials exist.
 */
export const ClauseCard = memo((props: Props) => {
  const { jobId, clause, number, initials, canApply, drawing, onDraw, onMoveOn } = props;
  const clauseKey = clause.key;
  const label = `Initials for ${clause.title}`;
  const pad = useSavedPad(initials?.ink ?? null, (workspace, ink) =>
    saveInitials(workspace, { jobId, clauseKey, ink })
  );
  const apply = useAction(applyInitials, { onSuccess: () => onMoveOn(clauseKey) });
  const redo = <Button title="Redo" variant="plain" size="sm" onPress={pad.clear} />;

  return (
    <Card role="group" aria-label={clause.title} highlighted={props.highlighted} className="gap-2">
      <StepTitle title={`${number}. ${clause.title}`} done={!!initials} />
      <Text variant="lead">{clause.body}</Text>
      {initials && !drawing ? (
        <View className="-mr-3 flex-row items-center justify-between">
          <View className="rounded-lg border border-edge px-3 py-1.5">
            <InkView ink={initials.ink} label={label} className="h-10 w-28" />
          </View>
          {redo}
        </View>
      ) : (
        <View className="w-full max-w-[460px] gap-2 self-center">
          <InkPad
            key={pad.key}
            kind="initials"
            label={label}
            placeholder="Draw your initials"
            initial={pad.initial}
            onStroke={ink => {
              onDraw(clauseKey);
              pad.onStroke(ink);
            }}
          />
          <View className="flex-row gap-2">
            {initials || !canApply ? (
              <Button
                title="Next"
                icon="arrow-down"
                variant="outline"
                size="md"
                className="flex-1"
                disabled={!initials}
                onPress={() => onMoveOn(clauseKey)}
              />
            ) : (
              <Button
                title="Use my initials"
                icon="gesture-tap"
                variant="outline"
                size="md"
                className="flex-1"
                disabled={!canApply}
                onPress={() => apply.mutate({ jobId, clauseKey })}
              />
            )}
            {(!!initials || pad.tooSmall) && redo}
          </View>
          {pad.tooSmall && <FieldError message="Draw a little larger." />}
        </View>
      )}
    </Card>
  );
});
