import type { OutfitItem } from '../records/outfit.ts';
import { boardRatio, itemFrame } from './board.ts';

// These run on the UI thread during a gesture, where only worklets can be called.

type Point = { x: number; y: number };

/** A move in fractions of the board, a factor of size, and a clockwise turn in degrees. */
export type Adjustment = { dx?: number; dy?: number; grow?: number; turn?: number };

const smallestScale = 0.15;
const largestScale = 3;

const within = (value: number, least: number, most: number): number => {
  'worklet';
  return Math.min(most, Math.max(least, value));
};

export const degreesOf = (radians: number): number => {
  'worklet';
  return (radians * 180) / Math.PI;
};

const turned = ({ x, y }: Point, degrees: number): Point => {
  'worklet';
  const angle = (degrees * Math.PI) / 180;
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
};

export const centerOf = (item: OutfitItem, boardWidth: number): Point => {
  'worklet';
  return { x: item.x * boardWidth, y: (item.y * boardWidth) / boardRatio };
};

const fromCenter = (item: OutfitItem, point: Point, boardWidth: number): Point => {
  'worklet';
  const center = centerOf(item, boardWidth);
  return { x: point.x - center.x, y: point.y - center.y };
};

/** The centre stays on the board, so no piece can be lost over its edge. */
const adjusted = (item: OutfitItem, { dx = 0, dy = 0, grow = 1, turn = 0 }: Adjustment): OutfitItem => {
  'worklet';
  // Two fingers that meet give a pinch of zero by zero.
  if (!Number.isFinite(dx + dy + grow + turn)) return item;
  return {
    ...item,
    x: within(item.x + dx, 0, 1),
    y: within(item.y + dy, 0, 1),
    scale: within(item.scale * grow, smallestScale, largestScale),
    rotation: (item.rotation + turn) % 360 || 0,
  };
};

export const adjustPiece = (items: readonly OutfitItem[], pieceId: string | null, by: Adjustment): OutfitItem[] => {
  'worklet';
  return items.map((item) => (item.pieceId === pieceId ? adjusted(item, by) : item));
};

/** The topmost piece at a point of the board, unless it covers a smaller one that is already selected. */
export const pieceAt = (
  items: readonly OutfitItem[],
  point: Point,
  boardWidth: number,
  selectedId: string | null,
): string | null => {
  'worklet';
  const under = items.filter((item) => {
    const { x, y } = turned(fromCenter(item, point, boardWidth), -item.rotation);
    return Math.max(Math.abs(x), Math.abs(y)) <= itemFrame(item, boardWidth).side / 2;
  });
  const topmost = under.sort((a, b) => b.z - a.z)[0];
  if (!topmost) return null;
  return (under.find(({ pieceId, scale }) => pieceId === selectedId && scale <= topmost.scale) ?? topmost).pieceId;
};

export type Corner = 'topRight' | 'bottomRight';

/** Where a corner's handle sits. It stops at the board's edge, so it can always be reached. */
export const handleOf = (item: OutfitItem, corner: Corner, boardWidth: number): Point => {
  'worklet';
  const half = itemFrame(item, boardWidth).side / 2;
  const center = centerOf(item, boardWidth);
  const { x, y } = turned({ x: half, y: corner === 'topRight' ? -half : half }, item.rotation);
  return { x: within(center.x + x, 0, boardWidth), y: within(center.y + y, 0, boardWidth / boardRatio) };
};

/** Pulling the lower handle sizes and turns a piece about its centre, as two fingers would. */
export const pulledByHandle = (item: OutfitItem, pull: Point, boardWidth: number): OutfitItem => {
  'worklet';
  const from = fromCenter(item, handleOf(item, 'bottomRight', boardWidth), boardWidth);
  const to = { x: from.x + pull.x, y: from.y + pull.y };
  return adjusted(item, {
    grow: Math.hypot(to.x, to.y) / Math.hypot(from.x, from.y),
    turn: degreesOf(Math.atan2(to.y, to.x) - Math.atan2(from.y, from.x)),
  });
};
