import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { CountBadge } from './CountBadge';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

const ROW_LAYOUT = { flexDirection: 'row', alignItems: 'center', gap: '$lg' };

export function HomeTile({ icon, tone, title, subtitle, badgeCount, onPress }) {
  const isCompact = useIsCompactLayout();
  return (
    <Touchable style={!isCompact && styles.column} onPress={onPress}>
      <Card
        flexGrow={1}
        gap={10}
        paddingLeft={10}
        paddingRight="$xs"
        paddingVertical="$md"
        {...(isCompact && ROW_LAYOUT)}
      >
        <Column width={40}>
          <IconTile icon={icon} tone={tone} />
          <CountBadge count={badgeCount} />
        </Column>
        <Column flexShrink={1}>
          <Text variant="captionStrong">{title}</Text>
          <Text variant="caption" fontSize={13}>
            {subtitle}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
