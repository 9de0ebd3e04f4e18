import { Column, Row } from '../layout';

const PENDING_OPACITY = 0.45;
const PAYER_COLORS = {
  insurer: '$brand',
  beihilfe: '$info',
  own: '$warning',
  unassigned: '$inputBorder',
};

/** Returns the positive parts of `figures` as `{ key, cents, color, opacity }`. Expected ones are pale. */
export function listSegments(figures) {
  const buildSegment = (key, payer, opacity = 1) => ({
    key,
    cents: figures[key],
    color: PAYER_COLORS[payer],
    opacity,
  });
  return [
    buildSegment('insurerReceivedCents', 'insurer'),
    buildSegment('insurerPendingCents', 'insurer', PENDING_OPACITY),
    buildSegment('beihilfeReceivedCents', 'beihilfe'),
    buildSegment('beihilfePendingCents', 'beihilfe', PENDING_OPACITY),
    buildSegment('ownCents', 'own'),
    buildSegment('unassignedCents', 'unassigned'),
  ].filter(({ cents }) => cents > 0);
}

export function PayerSwatch({ payer, isPending = false }) {
  return (
    <Column
      width={9}
      height={9}
      borderRadius={3}
      backgroundColor={PAYER_COLORS[payer]}
      opacity={isPending ? PENDING_OPACITY : 1}
    />
  );
}

/** Only illustrates `figures`, which stand beside it as text. */
export function PayerBar({ figures }) {
  return (
    <Row aria-hidden gap={2} borderRadius="$round" overflow="hidden">
      {listSegments(figures).map(({ key, cents, color, opacity }) => (
        <Column
          key={key}
          flexGrow={cents}
          flexBasis={0}
          minWidth={3}
          height={8}
          backgroundColor={color}
          opacity={opacity}
        />
      ))}
    </Row>
  );
}
