export interface StoreChain {
  name: string;
  /** Other printed text that identifies the chain. OCR often cannot read a logo, but can read the slogan below it. */
  aliases: string[];
}

const CHAINS_WITH_ALIASES: StoreChain[] = [
  { name: 'The Home Depot', aliases: ['Home Depot', 'How doers get more done', 'More saving. More doing', 'Pro Xtra'] },
  { name: "Lowe's", aliases: ["Lowe's Home Centers", "Lowe's Home Improvement", "MyLowe's"] },
  { name: 'Menards', aliases: ['Save Big Money'] },
  { name: 'Ace Hardware', aliases: ['Ace', 'Ace Rewards', 'The helpful place'] },
  { name: 'PPG Paints', aliases: ['PPG', 'PPG Architectural'] },
  { name: 'Floor & Decor', aliases: ['Floor and Decor'] },
  { name: 'Walmart', aliases: ['Save money. Live better', 'Walmart Supercenter'] },
  { name: 'Target', aliases: ['Expect more. Pay less'] },
  { name: 'Costco Wholesale', aliases: ['Costco'] },
  { name: 'Whole Foods Market', aliases: ['Whole Foods'] },
  { name: 'CVS Pharmacy', aliases: ['CVS'] },
];

const PAINT_STORES = [
  'Sherwin-Williams',
  'Benjamin Moore',
  'Cloverdale Paint',
  'Diamond Vogel',
  'Dunn-Edwards',
  'Farrell-Calhoun',
  "Hirshfield's",
  'Kelly-Moore',
  'Miller Paint',
  'Pittsburgh Paints',
  'Rodda Paint',
  'Vista Paint',
];

const LUMBER_AND_DRYWALL_YARDS = [
  '84 Lumber',
  'ABC Supply',
  'Builders FirstSource',
  'Carter Lumber',
  'Foundation Building Materials',
  'Ganahl Lumber',
  'L&W Supply',
  "McCoy's Building Supply",
  'Sutherlands',
];

const HARDWARE_STORES = [
  'Do it Best',
  'Fastenal',
  'Grainger',
  'Harbor Freight',
  'Northern Tool',
  'Rockler',
  'Rural King',
  'Sunbelt Rentals',
  'Tractor Supply',
  'True Value',
  'United Rentals',
  'White Cap',
  'Woodcraft',
];

const GENERAL_STORES = [
  '7-Eleven',
  'AutoZone',
  'Best Buy',
  "BJ's Wholesale",
  'Chevron',
  'Dollar General',
  'Dollar Tree',
  'Family Dollar',
  'IKEA',
  'Kroger',
  'Meijer',
  'Office Depot',
  'Publix',
  'Safeway',
  "Sam's Club",
  'Staples',
  "Trader Joe's",
  'Walgreens',
];

export const STORE_CHAINS: StoreChain[] = [
  ...CHAINS_WITH_ALIASES,
  ...[...PAINT_STORES, ...LUMBER_AND_DRYWALL_YARDS, ...HARDWARE_STORES, ...GENERAL_STORES].map((name) => ({
    name,
    aliases: [],
  })),
];
