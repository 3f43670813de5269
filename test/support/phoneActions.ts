import { uniq } from 'es-toolkit';
import { itemsOf } from './wardrobe.ts';

export const hour = 3_600_000;
const nth = (list, n) => list[n % list.length];

/** An edit of the phone's nth record of a type, if it has any. Without fields it is a deletion. */
const change = (type, fieldsFor?) => async (phone, n) => {
  const id = nth(phone.list(type), n)?.id;
  const fields = fieldsFor?.(n, phone);
  if (id && fields !== null) await (fields ? phone.update(type, id, fields) : phone.remove(type, id));
};

const someItems = (n, phone) => {
  const pieces = phone.list('piece');
  return pieces.length > 0 ? { items: itemsOf(uniq([nth(pieces, n).id, nth(pieces, n + 1).id])) } : null;
};

/** Things that a member does on a test phone. `n` picks the record and the value. */
export const actions = {
  addPiece: (phone, n, { shirt }) => phone.create('piece', { ...shirt, category: nth(['top', 'bottom', 'shoes'], n) }),
  rename: change('piece', (n) => ({ name: `Name ${n}` })),
  tag: change('piece', (n) => ({ tags: [`tag ${n}`] })),
  launder: change('piece', (n) => ({ laundry: nth(['clean', 'dirty', 'in_wash'], n >> 1) })),
  deletePiece: change('piece'),
  addOutfit: (phone, n) => someItems(n, phone) && phone.create('outfit', { name: 'Look', ...someItems(n, phone) }),
  rearrange: change('outfit', someItems),
  deleteOutfit: change('outfit'),
  plan: (phone, n) => {
    const outfitId = nth(phone.list('outfit'), n)?.id;
    const entry = { date: `2026-03-1${n % 10}`, occasion: 'work', status: nth(['planned', 'worn'], n), outfitId };
    return outfitId && phone.create('plan', entry);
  },
  markWorn: change('plan', () => ({ status: 'worn' })),
  markChanged: change('plan', (n, phone) => {
    const changedToOutfitId = nth(phone.list('outfit'), n)?.id;
    return changedToOutfitId ? { status: 'changed', changedToOutfitId } : null;
  }),
  unmark: change('plan', (n) => ({ status: nth(['planned', 'skipped'], n) })),
  deleteEntry: change('plan'),
  setGoals: change('profile', (n) => ({ goals: `Goal ${n}` })),
  setClock: (phone, n) => void (phone.skewMs += (n - 10) * hour),
  restart: (phone) => phone.restart(),
};
