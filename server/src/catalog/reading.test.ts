import { truncateSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { limits } from '@pleat/core/limits';
import { feedFile, googleTable, listingsOf, shop } from '../../../test/support/feedFiles.ts';
import { importFeed } from './importFeed.ts';
import { summaryOf } from './report.ts';

const shopifyCsv = `Handle,Title,Body (HTML),Type,Published,Option1 Name,Option1 Value,Variant Inventory Tracker,Variant Inventory Qty,Variant Inventory Policy,Variant Price,Variant Compare At Price,Image Src,Variant Image
coat,Café Wool Coat,"<p>Warm,
and ""long""</p>",Women's Coats,true,Color,Black,shopify,0,deny,999.00,1500.00,https://cdn.example/coat.jpg,
tee,Striped Tee,,Men,true,Size,M,shopify,0,continue,19.90,,https://cdn.example/tee.jpg,
coat,,,,,,Camel,shopify,2,deny,1299.50,,,https://cdn.example/camel.jpg
coat,,,,,,,,,,,,https://cdn.example/back.jpg,
mug,Enamel Mug,,,true,,,,,,12.00,,https://cdn.example/mug.jpg,
gone,Silk Scarf,,,true,,,shopify,0,deny,40.00,,https://cdn.example/scarf.jpg,
draft,Linen Shirt,,,false,,,,,,60.00,,https://cdn.example/shirt.jpg,
free,Canvas Tote,,,true,,,,,,0.00,,https://cdn.example/tote.jpg,
`;
const cells = Papa.parse<string[]>(shopifyCsv.trim()).data;
const [header = [], ...rows] = cells;
const now = new Date('2027-03-05T12:00Z');

describe('formats', () => {
  test('Shopify: a product shows its cheapest variant in stock, and the rest say why they were skipped', async () => {
    const { listings, skipped, outcome } = await listingsOf(shopifyCsv);
    expect(listings).toMatchObject([
      { title: 'Café Wool Coat', price: '1299.50', colors: ['tan'], imageUrl: 'https://cdn.example/camel.jpg' },
      { price: '19.90', currency: 'USD', storeName: 'shop.example', storeUrl: 'https://shop.example/products/tee' },
    ]);
    expect(skipped).toEqual({ notClothing: 1, soldOut: 1, unpublished: 1, noPrice: 1 });
    expect(outcome.skipped.get('notClothing')).toMatchObject({ line: 7, title: 'Enamel Mug' });
    expect(summaryOf(outcome)).toEqual({ products: 6, lowestPriceSum: '1130.90', imported: 2, skipped: 4 });
  });

  test('Shopify: the newer column names', async () => {
    const { prices, skipped } =
      await listingsOf(`Title,URL handle,Status,Price,Inventory tracker,Inventory quantity,Continue selling when out of stock,Product image URL
Jeans,a,Active,80,shopify,1,DENY,https://cdn.example/a.jpg
Skirt,b,archived,50,,,DENY,https://cdn.example/b.jpg
Belt,c,active,20,shopify,0,DENY,https://cdn.example/c.jpg`);
    expect([prices, skipped]).toEqual([['80.00'], { unpublished: 1, soldOut: 1 }]);
  });

  const wooCsv = (
    saleEnds: string,
  ) => `ID,Type,SKU,Name,Published,Date sale price ends,In stock?,Sale price,Regular price,Images,Parent,External URL
3,variation,,Hoodie - M,1,${saleEnds},1,30,45,,id:1,
1,variable,H,Hoodie,1,,1,,,"https://cdn.example/a.jpg, https://cdn.example/b.jpg",,
2,variation,,Hoodie - S,1,,0,,20,,id:1,
4,grouped,G,All the shirts,1,,1,,,,,
5,external,E,Loafers,1,,backorder,,90,https://cdn.example/e.jpg,,https://other.example/loafers
6,simple,D,Draft dress,'-1,,1,,70,https://cdn.example/d.jpg,,`;

  test('WooCommerce: variations join their parent, and an external product stays in this feed', async () => {
    const { listings, skipped } = await listingsOf(wooCsv(''));
    expect(listings).toMatchObject([
      {
        price: '30.00',
        storeUrl: 'https://shop.example/?post_type=product&p=1',
        imageUrl: 'https://cdn.example/a.jpg',
      },
      { storeUrl: 'https://other.example/loafers', source: 'shop.example USD' },
    ]);
    expect(skipped).toEqual({ unpublished: 1 });
  });

  test.each([
    ['2027-03-05', '30.00'],
    ['2027-03-05 9:00:00', '45.00'],
    ['28.02.2027 23:59', '45.00'],
    ['3/25/27 11:59 PM', '30.00'],
    ['01/02/2027', '45.00'],
  ])('a sale that ends %s gives %s on 5 March', async (ends, price) => {
    expect((await listingsOf(wooCsv(ends), { ...shop, now })).prices[0]).toBe(price);
  });

  const attributes = `<g:id>1</g:id><title><![CDATA[Silk &amp; Lace Dress]]></title><g:image_link>https://cdn.example/1.jpg</g:image_link>
    <g:shipping><g:price>4.99 EUR</g:price></g:shipping><g:price>120.00 EUR</g:price><g:sale_price>90.00 EUR</g:sale_price>
    <g:sale_price_effective_date>2027-03-05T03:00-0800/2027-03-09T15:30-0800</g:sale_price_effective_date>`;
  const rss = `\n<?xml version="1.0"?><rss><channel><title>Feed</title><item>${attributes}<link>https://a.example/1</link></item></channel></rss>`;
  const atom = `<feed xmlns:m="http://base.google.com/ns/1.0"><entry><link rel="edit" href="https://a.example/edit"/>
    <link href="https://a.example/1"/>${attributes.replaceAll('g:', 'm:')}</entry></feed>`;

  test.each([
    ['RSS', rss],
    ['Atom', atom],
  ])('Google %s: the sale price while it lasts, never the shipping price', async (_name, xml) => {
    const dress = { title: 'Silk & Lace Dress', price: '90.00', currency: 'EUR', storeUrl: 'https://a.example/1' };
    expect((await listingsOf(xml, { ...shop, now })).listings).toMatchObject([dress]);
    expect((await listingsOf(xml, { now: new Date('2027-03-05T10:00Z') })).prices).toEqual(['120.00']);
  });

  test('Awin: sizes of one page are one product, and currencies are never added', async () => {
    const row = (page: string, price: string, inStock: number) =>
      `https://track.example/${inStock}|Court Low|https://cdn.example/1.jpg|Men's Footwear|${price}|Kicks|7|https://kicks.example/${page}|${inStock}\n`;
    const csv = `aw_deep_link|product_name|merchant_image_url|merchant_category|search_price|currency|merchant_name|merchant_id|merchant_deep_link|in_stock\n`;
    const rows = [row('p?id=1&size=8', '50|GBP', 0), row('p?id=2', '70|€', 0), row('p?id=1&size=9', '60|GBP', 1)];
    const { listings, outcome } = await listingsOf(gzipSync(csv + rows.join('')), {});
    expect(listings).toMatchObject([{ price: '60.00', storeName: 'Kicks', storeUrl: 'https://track.example/1' }]);
    expect(summaryOf(outcome)).toEqual({ products: 2, lowestPriceSum: null, imported: 1, skipped: 1 });
  });

  test('only http(s) addresses are kept', async () => {
    const links = ['javascript:alert(1)', 'ftp://a.example/1', 'https://user:secret@a.example/', '/products/1'];
    const items = [{}, ...links.map((link) => ({ link })), { image_link: 'file:///tmp/1.jpg' }];
    expect((await listingsOf(googleTable(items))).skipped).toEqual({ noLink: 4, noImage: 1 });
  });
});

describe('a file as people save it', () => {
  const decimalCommas = cells.map((row) => row.map((cell) => cell.replace(/^(\d+)\.(\d\d)$/, '$1,$2')));

  test.each<[string, string | Buffer]>([
    ['semicolons and decimal commas', Papa.unparse(decimalCommas, { delimiter: ';' })],
    ['tabs', Papa.unparse(cells, { delimiter: '\t' })],
    ['a byte-order mark', `\uFEFF${shopifyCsv}`],
    ['a header in capitals', Papa.unparse([header.map((name) => name.toUpperCase()), ...rows])],
    ['empty rows', Papa.unparse(cells.flatMap((row) => [[''], row, row.map(() => '')]))],
    ['a title and a total', `Products, March\n\n${shopifyCsv}Total,,,,,,,,2,,2430.40,,,\n`],
    ['old Mac line breaks', shopifyCsv.replaceAll('\n', '\r')],
    ['rows in another order', Papa.unparse([header, ...rows.toReversed()])],
    ['gzip', gzipSync(shopifyCsv)],
  ])('gives the same products with %s', async (_name, content) => {
    const [clean, saved] = [await listingsOf(shopifyCsv), await listingsOf(content)];
    expect([saved.listings, summaryOf(saved.outcome)]).toEqual([clean.listings, summaryOf(clean.outcome)]);
  });

  test('is read in the encoding that is named', async () => {
    const { listings } = await listingsOf(Buffer.from(shopifyCsv, 'latin1'), { ...shop, encoding: 'windows-1252' });
    expect(listings[0]?.title).toBe('Café Wool Coat');
  });

  test.each([
    [
      ['1,299', '19.90'],
      ['1299.00', '19.90'],
    ],
    [
      ['1.299', '19,9'],
      ['1299.00', '19.90'],
    ],
    [
      ['$2,030', '1.3E+02', '19.990000000000002'],
      ['2030.00', '130.00', '19.99'],
    ],
    [
      ['12,800 JPY', '12.500 KWD', '1 299,00 EUR'],
      ['12800', '12.500', '1299.00'],
    ],
  ])('reads the prices %j as %j', async (written, read) => {
    expect((await listingsOf(googleTable(written.map((price) => ({ price }))))).prices).toEqual(read);
  });

  test('takes the decimal mark from the operator', async () => {
    const { prices } = await listingsOf(googleTable([{ price: '19.900' }]), { ...shop, decimalMark: '.' });
    expect(prices).toEqual(['19.90']);
  });

  test('a sale price of zero, or above the regular price, is no sale', async () => {
    const sales = ['0.00 USD', '12.00 USD', 'n/a', '9.99 USD'].map((sale_price) => ({ sale_price }));
    expect((await listingsOf(googleTable(sales))).prices).toEqual(['10.00', '10.00', '10.00', '9.99']);
  });
});

describe('a bad file', () => {
  test.each<[RegExp, string | Buffer]>([
    [/empty/, ' \n'],
    [/lists no products/, header.join()],
    [/No line has the column names/, 'name,age\nAna,30\n'],
    [/Line 1: This looks like Shopify, but has no column "Variant Price"/, shopifyCsv.replace('Variant Price', 'Cost')],
    [/Line 1: Two columns are named "Variant Price"/, shopifyCsv.replace('Compare At ', '')],
    [/Line 2: A quote is never closed/, shopifyCsv.slice(0, shopifyCsv.indexOf('and ""'))],
    [/Line 5: .* this row has 11. Is the file cut off/, shopifyCsv.slice(0, shopifyCsv.indexOf('99.50'))],
    [/Line 4: .* this row has 15/, shopifyCsv.replace('19.90', '19,90')],
    [/Line 2: The text is not UTF-8/, Buffer.from(shopifyCsv, 'latin1')],
    [/gzip file is cut off/, gzipSync(shopifyCsv).subarray(0, -12)],
    [/ZIP archive or a workbook/, 'PK\x03\x04'],
    [/Line 3: The XML is cut off/, '<rss><channel>\n<item><title>Shirt</title></item>\n<item><tit'],
    [/web page/, '<!doctype html><html><body>Not found'],
    [/Line 3: The price "1,299" is ambiguous/, googleTable([{ price: '20' }, { price: '1,299' }])],
    [/Line 3: The price "1.200" is ambiguous/, googleTable([{ price: '19.90' }, { price: '1.200' }])],
    [/Line 2: The price "€20" is not in USD/, googleTable([{ price: '€20' }])],
    [/Line 2: The currency "RMB"/, googleTable([{ price: '20', currency: 'RMB' }])],
    [
      /Line 2: .* "02.04.2027" is ambiguous/,
      googleTable([{ sale_price: '5', sale_price_effective_date: '02.04.2027' }]),
    ],
    [/Line 2: No product can be imported: no price/, googleTable([{ price: '' }])],
    [/Line 2: This row never ends/, `${header.join()}\n"${'x'.repeat(2_100_000)}`],
  ])('is refused with %s', async (message, content) => {
    await expect(listingsOf(content, { ...shop, now })).rejects.toThrow(message);
  });

  test('over the size limit is refused unread', async () => {
    const path = feedFile(shopifyCsv);
    truncateSync(path, limits.catalogBytes + 1);
    await expect(importFeed(path, { onRead: () => expect.unreachable() })).rejects.toThrow('more than 500 MB');
  });
});

describe('variants', () => {
  test('in any order, each product costs its cheapest variant in stock', async () => {
    const variant = fc.record({
      product: fc.nat(5),
      cents: fc.integer({ min: 1, max: 999_999 }),
      inStock: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(variant, { minLength: 1, maxLength: 30 }), async (variants) => {
      const items = variants.map(({ product, cents, inStock }) => ({
        item_group_id: `p${product}`,
        price: (cents / 100).toFixed(2),
        availability: inStock ? 'in stock' : 'out_of_stock',
      }));
      const dearestFirst = items.filter((item) => item.availability === 'in stock').sort((a, b) => +b.price - +a.price);
      const { listings } = await listingsOf(googleTable(items));
      expect(new Map(listings.map(({ key, price }) => [key, price]))).toEqual(
        new Map(dearestFirst.map((item) => [item.item_group_id, item.price])),
      );
    });
    await fc.assert(property, { seed: 9, numRuns: 40 });
  });

  test('far apart in a large file, they still meet', async () => {
    const product_type = 'Shirts '.repeat(1000);
    const items = [30, 20, 25].flatMap((price) =>
      Array.from({ length: 60 }, (_, index) => ({ item_group_id: `p${index}`, price: String(price), product_type })),
    );
    const summary = summaryOf(await importFeed(feedFile(googleTable(items)), shop));
    expect(summary).toEqual({ products: 60, lowestPriceSum: '1200.00', imported: 60, skipped: 0 });
  });
});
