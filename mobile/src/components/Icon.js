import { Column } from './layout';
import { useThemeColor } from '../hooks/useThemeColors';

/** A decorative Lucide icon. `color` is a theme token. */
export function Icon({ icon: LucideIcon, color = '$text', size = 20, strokeWidth = 1.75 }) {
  const colorValue = useThemeColor(color);
  return (
    <Column aria-hidden>
      <LucideIcon color={colorValue} size={size} strokeWidth={strokeWidth} />
    </Column>
  );
}
