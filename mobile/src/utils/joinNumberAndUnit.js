/** Replaces the space in "5 ml" with a no-break space. */
export const joinNumberAndUnit = (text) => text.replace(/([\d¼½¾]) /g, '$1\u00A0');
