import type { LensItem, LensPhoto, Repeat } from '@pleat/core/api/lens';
import { limits } from '@pleat/core/limits';
import { pick } from 'es-toolkit';

const seenFields = [
  'name',
  'category',
  'subcategory',
  'colors',
  'pattern',
  'seasons',
  'imageUrl',
  'fromPerson',
] as const;

/** A piece on its way into the closet: at first a whole photo, then each item that the lens finds in it. */
export interface Proposal {
  /** The id that the piece will have. */
  id: string;
  order: number;
  /** The chosen photo, on this phone. */
  photo: string;
  status: LensPhoto['status'];
  /** Why the lens found nothing. */
  message?: string;
  fields: Pick<LensItem, (typeof seenFields)[number]> & { cutoutUrl: string | null };
  repeats?: Repeat | null;
  /** The member's own tick, once they have set or cleared it. */
  chosen?: boolean;
  /** The member wants a new reading, so the answer of a finished session won't do. */
  askedAgain?: boolean;
  /** The member has dropped it. It is stored, unseen, until the server knows. */
  dropped?: boolean;
}

export const isUnread = ({ status }: Proposal): boolean => status === 'pending';

export const isComplete = ({ fields }: Proposal): boolean => fields.name !== '' && fields.category !== null;

export const blankProposal = (id: string, photo: string, order: number): Proposal => ({
  id,
  order,
  photo,
  status: 'pending',
  fields: {
    name: '',
    category: null,
    subcategory: null,
    colors: [],
    pattern: null,
    seasons: [],
    imageUrl: photo,
    cutoutUrl: null,
    fromPerson: false,
  },
});

/** A piece that the member has cut from the photo of a proposal. If that shows a person, so may the cut. */
export const missedProposal = (id: string, cut: string, { order, fields: { fromPerson } }: Proposal): Proposal => {
  const blank = blankProposal(id, cut, order + 0.5 / limits.lensItems);
  return { ...blank, status: 'done', fields: { ...blank.fields, fromPerson } };
};

export type Reading = Omit<LensPhoto, 'imageUrl'>;

/** What takes a photo's place once the lens has read it. One with no items stays, to be described by hand. */
export const proposalsFrom = (blank: Proposal, { status, message, items }: Reading): Proposal[] =>
  items.length === 0
    ? [{ ...blank, status, message }]
    : items.map((item, index) => ({
        id: item.id,
        order: blank.order + index / limits.lensItems,
        photo: blank.photo,
        status,
        fields: pick(item, [...seenFields, 'cutoutUrl']),
        repeats: item.repeats,
      }));
