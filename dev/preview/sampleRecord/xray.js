// Each ray starts at (x, y), points along `angle`, and has bones of the given lengths.
const RAYS = [
  { x: 306, y: 468, angle: 36, width: 17, lengths: [92, 62, 44] },
  { x: 284, y: 440, angle: 9, width: 16, lengths: [140, 82, 48, 34] },
  { x: 250, y: 436, angle: 0, width: 16, lengths: [138, 92, 56, 36] },
  { x: 218, y: 440, angle: -9, width: 14, lengths: [122, 86, 52, 35] },
  { x: 190, y: 450, angle: -20, width: 14, lengths: [112, 66, 38, 32] },
  { x: 280, y: 860, angle: 0, width: 42, lengths: [322] },
  { x: 200, y: 860, angle: 1, width: 24, lengths: [312] },
];
const CARPALS = [
  [210, 470, 19, 22],
  [248, 468, 17, 26],
  [280, 460, 13, 14],
  [298, 484, 14, 13],
  [277, 510, 23, 14],
  [236, 517, 17, 15],
  [203, 511, 14, 15],
];
const JOINT_GAP = 6;

function drawBone(offset, length, width) {
  return `<path transform="translate(0 ${-offset})" d="M${-width} -6 Q0 6 ${width} -6
    C${width * 0.35} ${-length * 0.3} ${width * 0.35} ${-length * 0.7} ${width * 0.85} ${12 - length}
    C${width} ${-4 - length} ${-width} ${-4 - length} ${-width * 0.85} ${12 - length}
    C${-width * 0.35} ${-length * 0.7} ${-width * 0.35} ${-length * 0.3} ${-width} -6Z"/>`;
}

const sumLengths = (lengths) => lengths.reduce((sum, length) => sum + length + JOINT_GAP, 0);

const drawRays = (drawRay) =>
  RAYS.map(
    (ray) => `<g transform="translate(${ray.x} ${ray.y}) rotate(${ray.angle})">${drawRay(ray)}</g>`,
  ).join('');

const drawBones = ({ lengths, width }) =>
  lengths
    .map((length, index) =>
      drawBone(sumLengths(lengths.slice(0, index)), length, width - index * 2),
    )
    .join('');

const drawTissue = ({ lengths, width }) =>
  `<path d="M0 0V${22 - sumLengths(lengths)}" stroke-width="${width * 2 + 16}"/>`;

/** Returns an SVG that resembles the X-ray of a left hand. */
export function drawWristXray({ hasFracture }) {
  const carpals = CARPALS.map(
    ([x, y, radiusX, radiusY]) => `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="700" style="background: #07090b">
    <g fill="#343b41" stroke="#343b41" stroke-linecap="round" style="filter: blur(5px)">
      ${drawRays(drawTissue)}
      <path d="M130 320Q230 220 326 280L350 400L330 520L324 700H172L168 500Z"/>
    </g>
    <g fill="#9fa9b1" stroke="#e4eaee" stroke-width="3" style="filter: blur(1.3px)">
      ${drawRays(drawBones)}${carpals.join('')}
      ${hasFracture ? '<path d="M252 596l16 5 11-6 14 8 14-3" fill="none" stroke="#343b41"/>' : ''}
    </g>
    <text x="36" y="64" fill="#e4eaee" font-family="sans-serif" font-size="34">L</text>
  </svg>`;
}
