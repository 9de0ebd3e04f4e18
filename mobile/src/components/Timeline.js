import X from 'lucide-react-native/icons/x';

import { CheckMark } from './CheckMark';
import { Column, Row } from './layout';
import { Text } from './Text';

const MARK_PROPS = {
  completed: { isChecked: true },
  pending: { isChecked: false },
  failed: { isChecked: true, icon: X, color: '$accent' },
};

/** `steps` are `{ title, subtitle, state }`, with the state 'completed', 'pending' or 'failed'. */
export function Timeline({ steps }) {
  return (
    <Column>
      {steps.map(({ title, subtitle, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} alignItems="stretch" gap="$card">
            <Column alignItems="center">
              <CheckMark {...MARK_PROPS[state]} />
              {!isLast && (
                <Column
                  flex={1}
                  width={2}
                  marginVertical="$xs"
                  backgroundColor={state === 'completed' ? '$brand' : '$border'}
                />
              )}
            </Column>
            <Column flex={1} paddingBottom={isLast ? 0 : 18}>
              <Text variant="bodyStrong">{title}</Text>
              {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}
