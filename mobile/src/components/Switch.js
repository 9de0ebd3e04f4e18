import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Column } from './layout';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Column
      width={50}
      padding={3}
      alignItems="flex-start"
      borderRadius="$round"
      backgroundColor={isOn ? '$brand' : '$inputBorder'}
    >
      <Animated.View style={thumbStyle}>
        <Column width={24} height={24} borderRadius="$round" backgroundColor="$surface" />
      </Animated.View>
    </Column>
  );
}

/** A switch on its own, for a row that has another action too. */
export function Switch({ isOn, onChange, ...props }) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      style={styles.target}
      onPress={() => onChange(!isOn)}
      {...props}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

/** A `ListRow` that toggles wherever it is pressed. */
export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: 44, justifyContent: 'center' } });
