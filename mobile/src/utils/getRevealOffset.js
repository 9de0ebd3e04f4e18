const MARGIN = 12;

/**
 * Returns the scroll offset nearest to `viewport.offset` that shows all of `target`. If `target`
 * is taller than the viewport, the offset shows its `edge`: 'top' or 'bottom'.
 */
export function getRevealOffset({ top, height, edge = 'top' }, viewport) {
  const maxOffset = Math.max(0, top - MARGIN);
  const minOffset = top + height + MARGIN - viewport.height;
  if (minOffset > maxOffset) return edge === 'top' ? maxOffset : minOffset;
  return Math.min(Math.max(viewport.offset, minOffset), maxOffset);
}
