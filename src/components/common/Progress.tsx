import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar = ({
  label,
  fraction,
  className = 'h-2 rounded-full',
}: Props & { className?: string }) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden bg-line ${className}`}>
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
};

/** Long work: what is being done, how far it is, and a bar. */
export const Progress = ({ detail, ...props }: Props & { detail?: string }) => (
  <View className="gap-2">
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="strong" aria-live="polite">
        {props.label}
      </Text>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </View>
    <ProgressBar {...props} />
  </View>
);
