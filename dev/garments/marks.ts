import { createHash } from 'node:crypto';
import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import type { Paint } from './fabric.ts';
import { pointsOf, type Point } from './paths.ts';

/** Each drawing is a list of SVG elements, back to front. */
export type Drawings = Partial<Record<Subcategory, string[]>>;

const stroke = (path: string, style: string, width: number, more = ''): string =>
  `<path d="${path}" fill="none" class="${style}" stroke-width="${width}" ${more}/>`;

export const moved = (transform: string, ...marks: string[]): string =>
  `<g transform="${transform}">${marks.join('')}</g>`;

export const mirrored = (...marks: string[]): string => moved('scale(-1 1)', ...marks);

export const bothSides = (...marks: string[]): string => marks.join('') + mirrored(...marks);

export const seam = (path: string): string => stroke(path, 'line', 1.3);

export const stitch = (path: string): string => stroke(path, 'stitch', 1.2);

/** Lines across a path, as a wide stroke with short dashes, so that they follow its curve. */
export const ribs = (path: string, length: number, gap = 4): string =>
  stroke(path, 'rib', length, `stroke-dasharray="1.2 ${gap}"`);

export const shade = (path: string): string => `<path d="${path}" class="shade"/>`;

/** A strap, lace or drawstring. */
export const cord = (path: string, width: number, paint: Paint = 'plain'): string =>
  stroke(path, 'line', width + 2.6) + stroke(path, '', width, `stroke="url(#${paint})" stroke-linecap="round"`);

/** Swells each `M… Q…` curve into nested slivers that taper at both ends. */
const slivers = (curves: string, style: string, widths: number[]): string =>
  (curves.match(/M[^M]+/g) ?? [])
    .flatMap((curve) => {
      const [[x1, y1], [cx, cy], [x2, y2]] = pointsOf(curve) as [Point, Point, Point];
      const length = Math.hypot(x2 - x1, y2 - y1);
      const bowed = (by: number): string => `${cx + ((y2 - y1) * by) / length} ${cy - ((x2 - x1) * by) / length}`;
      return widths.map(
        (width) =>
          `<path class="${style}" d="M${x1} ${y1}Q${bowed(width * 1.4)} ${x2} ${y2}Q${bowed(-width * 0.6)} ${x1} ${y1}"/>`,
      );
    })
    .join('');

export const folds = (curves: string, width = 8): string => slivers(curves, 'shade', [width, width / 3.5]);

export const sheen = (curves: string, width = 24): string =>
  slivers(
    curves,
    'shine',
    [1.4, 1.15, 0.9, 0.65, 0.4, 0.2].map((share) => width * share),
  );

// Stacked faint strokes look like a blur and render far faster than a filter.
const hazeWidths = [5, 11, 18, 26, 36];

/** An outlined piece of material, darker toward its edges, with its details cut off at the outline. */
export const patch = (path: string, paint: Paint, ...details: string[]): string => {
  const id = `clip${createHash('sha256').update(path).digest('hex').slice(0, 10)}`;
  const haze = paint === 'cloth' ? hazeWidths.map((width) => stroke(path, 'haze', width)) : [];
  return `<path d="${path}" fill="url(#${paint})"/><clipPath id="${id}"><path d="${path}"/></clipPath>
    <g clip-path="url(#${id})">${haze.join('')}${details.join('')}</g>${stroke(path, 'line', 1.7)}`;
};

export const panel = (path: string, ...details: string[]): string => patch(path, 'cloth', ...details);

/** A collar, flap or pocket: it lies on the garment and casts a shadow. */
export const raised = (path: string, ...details: string[]): string =>
  moved('translate(0 4)', shade(path), shade(path)) +
  patch(path, 'plain', `<path d="${path}" fill="url(#cloth)"/>`, ...details);
