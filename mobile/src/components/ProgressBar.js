import { View } from 'react-native';

import { Column } from './layout';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress, color = '$brand', trackColor = '$border' }) {
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Column height={5} borderRadius="$round" backgroundColor={trackColor}>
        <Column height={5} width={`${percentage}%`} borderRadius="$round" backgroundColor={color} />
      </Column>
    </View>
  );
}
