/** Text that shows exactly as written, whatever a member named a piece or a model said. */
export const plain = (text: string): string =>
  text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[\\`*_[\]<>#|~&]|^[-+=]|(?<=^\d+)[.)]/g, '\\$&');

export const bullets = (items: string[]): string => items.map((item) => `- ${item}`).join('\n');

export const paragraphs = (...blocks: (string | false)[]): string => blocks.filter(Boolean).join('\n\n');
