import { expect, test } from 'vitest';
import type { Facts } from '../formats/format.ts';
import { describeProduct, type Look } from './describe.ts';

test.each<[string, Facts, string]>([
  ['Tie-neck shirt dress with belt', {}, 'shirt dress'],
  ['Boot Cut Jean', {}, 'jeans'],
  ['Oxford Shirt Short Sleeve', {}, 'shirt'],
  ['Coffee Mug Tee', {}, 't-shirt'],
  ['Pleated Maxi Wrap Skirt', {}, 'maxi skirt'],
  ['Ribbed Vest', { shelf: 'Women > Tops' }, 'tank top'],
  ['Quilted Vest', { shelf: 'Coats & Jackets' }, 'vest'],
  ['Zip Hoodie', { shelf: 'Coats & Jackets' }, 'hoodie'],
  ['Blazer Mid', { shelf: 'Footwear', description: 'A vintage sneaker.' }, 'sneakers'],
  ['The Marlow', { shelf: 'Home > Women > Maxi Dresses' }, 'maxi dress'],
  ['The Marlow', { taxonomy: '2271' }, 'dress'],
  ['The Marlow', { tags: 'new, cardigans' }, 'cardigan'],
  ['Blue Jeans Co Weekender', { brand: 'Blue Jeans Co' }, 'duffel bag'],
  ['The Marlow', { shelf: 'Accessories' }, 'unknown'],
  ['Garden Hose', {}, 'unknown'],
  ['Ruffled Bed Skirt', {}, 'notClothing'],
  ['Sneaker Cleaner', { shelf: 'Shoes' }, 'notClothing'],
  ['Waxed Raincoat', { shelf: 'Pets > Coats' }, 'notClothing'],
  ['Velvet Cape', { taxonomy: 'Home & Garden > Decor' }, 'notClothing'],
  ['Timing Belt', { taxonomy: '899' }, 'notClothing'],
  ['Leather Luggage Tag', { shelf: 'Bags' }, 'notClothing'],
  ['Waffle Robe', {}, 'underwear'],
  ['Satin Top', { shelf: 'Nightwear > Tops' }, 'underwear'],
  ['Swim Shorts', { shelf: 'Swimwear' }, 'swim shorts'],
  ["Girls' Denim Jacket", {}, 'children'],
  ['Denim Jacket', { ageGroup: 'toddler' }, 'children'],
  ['Baby Blue Baby Tee', {}, 't-shirt'],
  ['Lederjacke mit Gürtel', {}, 'leather jacket'],
  ['Faltenrock', { shelf: 'Damen > Röcke' }, 'skirt'],
  ['Robe chemise noire', { shelf: 'Femme' }, 'dress'],
  ['Chaqueta vaquera', {}, 'denim jacket'],
  ['Stivaletti in pelle', {}, 'ankle boots'],
  ['Gebreide zomerjurk', {}, 'sweater dress'],
])('"%s" with %j is: %s', (title, facts, kind) => {
  const look = describeProduct({ title, ...facts });
  expect(typeof look === 'string' ? look : look.subcategory).toBe(kind);
});

test.each<[Facts, Partial<Look>]>([
  [
    { title: 'Red Star Tee', color: 'Black/Ivory' },
    { colors: ['black', 'cream'], wearPreference: 'unisex' },
  ],
  [{ title: 'Red Wing Boots in Brown', brand: 'Red Wing' }, { colors: ['brown'] }],
  [{ title: "Men's Striped Linen Shirt" }, { pattern: 'stripe', material: 'linen', wearPreference: 'menswear' }],
  [{ title: 'Parka', tags: 'men, women' }, { wearPreference: 'unisex' }],
  [{ title: 'Parka', gender: 'female', shelf: 'Men' }, { wearPreference: 'womenswear' }],
  [{ title: 'Mini Dress', gender: 'male', tags: 'sale, woman' }, { wearPreference: 'womenswear' }],
  [{ title: 'Kilt', gender: 'male' }, { wearPreference: 'menswear' }],
  [{ title: 'Wrap Dress' }, { wearPreference: 'womenswear', colors: [], pattern: null }],
  [{ title: 'Dunkelblaue Damenjacke' }, { colors: ['navy'], wearPreference: 'womenswear' }],
  [{ title: 'Loafers', color: 'grün', description: 'For the office and the town.' }, { colors: ['green'] }],
])('%j gives %j', (facts, look) => {
  expect(describeProduct(facts)).toMatchObject(look);
});
