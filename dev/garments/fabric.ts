import { swatches, type ColorName, type Material, type Pattern } from '@pleat/core/vocabulary/terms';
import { formatHex, interpolate, wcagLuminance } from 'culori';

export type Fabric = {
  /** The first is the ground; the second colours the pattern or the trim. */
  colors: ColorName[];
  /** The exact tone of the ground, where its swatch is too broad: a pale blue shirt, say. */
  tone?: string;
  pattern?: Pattern | null;
  material?: Material | null;
};

const fixedPaints = {
  white: '#FBFAF6',
  rubber: '#35302D',
  wood: '#70492C',
  gum: '#C79A62',
  insole: '#E0BF98',
  brass: '#D8B45A',
  steel: '#C9CCD1',
  lens: '#3C4440',
};

/** `cloth` carries the pattern and `plain` is its ground. */
export type Paint = 'cloth' | 'plain' | 'lining' | 'trim' | 'button' | keyof typeof fixedPaints;

const glossy: Material[] = ['leather', 'patent', 'rubber', 'satin', 'silk', 'down', 'metallic'];

const mix = (from: string, to: string, share: number): string => formatHex(interpolate([from, to])(share));

const flower = (x: number, y: number, scale: number): string => {
  const petals = [0, 72, 144, 216, 288].map(
    (turn) => `<ellipse cy="-4.4" rx="2.7" ry="3.6" transform="rotate(${turn})"/>`,
  );
  const leaves = '<path d="M6 6q9-1 11 7q-9 1-11-7M-8 4q-8 2-8 9q8-2 8-9" fill-opacity=".45"/>';
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${x * 9})">${leaves}${petals.join('')}<circle r="2.2" fill="#E2A93B"/></g>`;
};

const motifs: Record<Exclude<Pattern, 'solid'>, { size: number; marks: string }> = {
  stripe: { size: 20, marks: '<path d="M0 6h20v7H0z"/>' },
  check: {
    size: 28,
    marks: '<g fill-opacity=".45"><path d="M0 8h28v12H0z"/><path d="M8 0h12v28H8z"/><path d="M0 0h28v1H1v27H0z"/></g>',
  },
  dot: { size: 22, marks: '<circle cx="5.5" cy="5.5" r="2.4"/><circle cx="16.5" cy="16.5" r="2.4"/>' },
  floral: { size: 56, marks: flower(14, 15, 0.85) + flower(42, 41, 0.75) + flower(43, 11, 0.45) + flower(13, 44, 0.5) },
  animal: {
    size: 36,
    marks:
      '<path d="M4 10q2-8 10-5l-2 4q-4-1-4 4zM11 16q6 0 5-7l4 1q0 10-9 9zM21 28q3-7 10-3l-3 3q-3 0-3 5zM6 28h4v4H6z"/>',
  },
  graphic: { size: 64, marks: '<path d="M2 30a14 14 0 0 1 28 0zM36 60l13-24 13 24z"/>' },
  print: { size: 24, marks: '<path d="M6 1l4 5-4 5-4-5zM18 15l2 3-2 3-2-3z"/>' },
};

const flat = (id: string, color: string): string =>
  `<linearGradient id="${id}" gradientUnits="userSpaceOnUse"><stop stop-color="${color}"/></linearGradient>`;

/** The paints and line styles that drawings refer to by name, which lets any drawing take any fabric. */
export const fabricDefinitions = ({ colors: [main = 'grey', second], tone, pattern, material }: Fabric): string => {
  const dye = tone ?? swatches[main];
  // True black would swallow its own seams and shadows.
  const ground = wcagLuminance(dye) < 0.035 ? mix(dye, '#FFF', 0.08) : dye;
  const lightness = Math.sqrt(wcagLuminance(ground));
  const isDark = lightness < 0.35;
  const outline = mix(ground, '#120E0C', isDark ? 0.72 : 0.58);
  const tonal = isDark ? mix(ground, '#FFF', 0.26) : mix(ground, outline, 0.62);
  const trim = second ? swatches[second] : mix(ground, outline, 0.22);
  const paints = {
    ...fixedPaints,
    plain: ground,
    trim,
    lining: mix(ground, outline, 0.38),
    button: mix(ground, '#4A3324', 0.75),
  };
  const motif = pattern && pattern !== 'solid' ? motifs[pattern] : null;
  const cloth = motif
    ? `<pattern id="cloth" width="${motif.size}" height="${motif.size}" patternUnits="userSpaceOnUse">
        <rect width="100" height="100" fill="${ground}"/><g fill="${second ? trim : tonal}">${motif.marks}</g>
      </pattern>`
    : flat('cloth', ground);

  return `<defs>${cloth}${Object.entries(paints)
    .map(([id, color]) => flat(id, color))
    .join('')}</defs>
    <style>
      path { stroke-linejoin: round }
      .line { stroke: ${outline}; stroke-linecap: round }
      .stitch { stroke: ${material === 'denim' ? '#E3BC7C' : tonal}; stroke-dasharray: 4 3 }
      .rib { stroke: ${outline}; stroke-opacity: ${isDark ? 0.6 : 0.35} }
      .haze { stroke: ${outline}; stroke-opacity: ${isDark ? 0.05 : 0.03} }
      .shade { fill: ${outline}; fill-opacity: ${isDark ? 0.22 : 0.12} }
      .shine { fill: #FFF; fill-opacity: ${(0.006 + lightness * 0.022) * (material && glossy.includes(material) ? 2 : 1)} }
    </style>`;
};
