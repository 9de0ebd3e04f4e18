import { Illustration } from '../../components/Illustration';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

/** A screen whose content is centred vertically below an illustration. */
export function IllustratedScreen({ icon, tone, children, ...props }) {
  const isCompact = useIsCompactLayout();
  return (
    <Screen {...props}>
      <Column flexGrow={1} justifyContent="center" gap="$screen">
        <Illustration icon={icon} tone={tone} size={isCompact ? 112 : 196} />
        {children}
      </Column>
    </Screen>
  );
}
