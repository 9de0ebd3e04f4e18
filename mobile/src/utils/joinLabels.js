/** Joins the non-empty labels of a caption: "2 pages · foreign". */
export function joinLabels(...labels) {
  return labels.filter(Boolean).join(' · ');
}
