import { Column, Overlay } from '../layout';

const CORNERS = [
  { top: 0, left: 0, rotate: '0deg' },
  { top: 0, right: 0, rotate: '90deg' },
  { bottom: 0, right: 0, rotate: '180deg' },
  { bottom: 0, left: 0, rotate: '270deg' },
];

/** Four corner marks that fill their parent. */
export function EdgeGuide() {
  return (
    <Overlay aria-hidden pointerEvents="none">
      {CORNERS.map((corner) => (
        <Column
          key={corner.rotate}
          position="absolute"
          width={38}
          height={38}
          borderTopWidth={3}
          borderLeftWidth={3}
          borderTopLeftRadius="$button"
          borderColor="$brand"
          {...corner}
        />
      ))}
    </Overlay>
  );
}
