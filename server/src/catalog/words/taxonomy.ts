// Google's product taxonomy, whose top level Shopify's follows.

const numbersByName = {
  // These are worn, but do not say as what.
  Clothing: `166 1604 167 5322 5697 5460 5517 5182 7313 5388 5343 5483 8248 5676 2306 3598 208 5713 5183 1516 5441 6551 5181`,
  Tops: '212 3455 5490',
  Trousers: '204 5514 5909 5552 7003',
  Shorts: '207 3188 5378 5379',
  Leggings: '3729',
  Skirts: '1581 6229 6228 2331 5344',
  Dresses: '2271 5330 5329 6031',
  Jumpsuits: '5250 7132',
  Outerwear: '203 5598 6006 3066',
  Vests: '1831 5461',
  Suits: '1594 1580',
  Shoes: '187',
  Bags: '3032 100 101 103 104 106 5608',
  Belts: '169',
  Gloves: '170',
  Hats: '173 2020 7054 5939 1786',
  Ties: '176',
  Scarves: '177 543673 543674 168 543586 7230',
  Sunglasses: '178',
  Accessories: '179 6238 5207',
  'Hair accessories': '171 1662 1483 5914 502988 543644 543645 543646',
  Jewelry: '188 189 190 191 192 193 194 196 197 200 180 6463',
  Watches: '201',
  Underwear: '213 214 215 209 1772 1578 1807 2562 2745 5834 5513 2580 2302 211',
  Baby: '182 5408 5409 5410 5411 5412 5422 5423 5424 5425 5621 5622 5623 5624 5625',
};

const namesByNumber = new Map(
  Object.entries(numbersByName).flatMap(([name, numbers]) =>
    numbers.split(' ').map((number) => [number, name] as const),
  ),
);

const otherBranch =
  /^((animals|arts|business|cameras|health|home|religious|toys|vehicles) &|(food|electronics|furniture|hardware|mature|media|office|software|sporting goods|gift cards|services)\b)/i;

/** The category in words, or null if it lies outside all that is worn. */
export const wornCategory = (taxonomy = ''): string | null => {
  if (/^[1-9]\d*$/.test(taxonomy)) return namesByNumber.get(taxonomy) ?? null;
  return otherBranch.test(taxonomy) ? null : taxonomy;
};
