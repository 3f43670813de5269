import type { TestServer } from './testServer.ts';
import { wardrobeClient } from './wardrobeClient.ts';

export const chatPieces = [
  { name: 'White shirt', category: 'top', price: '40', currency: 'EUR' },
  { name: 'Blue shirt', category: 'top', brand: 'Harbour' },
  { name: 'Black tee', category: 'top' },
  { name: 'Old Faithful', category: 'top', subcategory: 'sweater', colors: ['grey'] },
  { name: 'Blue jeans', category: 'bottom', price: '100', currency: 'EUR' },
  { name: 'Grey trousers', category: 'bottom' },
  { name: 'Black skirt', category: 'bottom' },
  { name: 'Red dress', category: 'dress' },
  { name: 'Camel coat', category: 'outerwear', price: '5000', currency: 'JPY' },
  { name: 'White sneakers', category: 'shoes' },
  { name: 'Brown loafers', category: 'shoes' },
  { name: 'Black ankle boots', category: 'shoes' },
];

/** A member with a small closet, whose messages all go to one thread. */
export const chatMember = async (
  server: TestServer,
  { pieces = chatPieces, ...hints }: Record<string, unknown> = {},
) => {
  const member = await wardrobeClient(server, hints);
  const saved = await Promise.all((pieces as object[]).map((piece) => member.savePiece(piece)));
  let threadId: string | undefined;

  const say = async (text: string, action?: object) => {
    const { output, error } = await member.ai('chat', { text, threadId, action });
    if (error) throw new Error(error.message);
    threadId = output.threadId;
    return { ...output, names: output.look?.pieceIds.map((id) => saved.find((piece) => piece.id === id)?.name) };
  };
  return { ...member, say, piece: (name: string) => saved.find((piece) => piece.name === name) };
};
