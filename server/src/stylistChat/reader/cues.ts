import type { Category, Conditions, Occasion } from '@pleat/core/vocabulary/terms';
import { clothingPhrases, type Description } from '@pleat/core/vocabulary/wording';
import { phraseSet, phraseTable } from './phraseTable.ts';
import type { Nudge } from './reading.ts';

/** What a phrase tells. A `hint` only leans toward an occasion, and the sentence's meaning can overrule it. */
export type Cue = {
  clothing?: Description;
  occasion?: Occasion;
  hint?: Occasion;
  condition?: Conditions;
  nudge?: Nudge;
};

const occasionNames = phraseTable<Occasion>({
  funeral: `funeral, memorial, burial, cremation, crematorium, a wake, the wake, celebration of life, shiva, graveside,
    passed away, to rest, my respects, our respects`,
  wedding: `wedding, weddings, getting married, gets married, the knot, bride, bridesmaid, bridesmaids, groom, nuptials,
    vows, vow renewal, civil ceremony, registry office, getting hitched`,
  interview: 'interview, interviews, interviewing, recruiter, hiring, job fair, career fair, assessment centre',
  formal: `formal, black tie, white tie, gala, opera, banquet, prom, red carpet, awards, award ceremony, charity ball,
    a ball, premiere`,
  date: 'date, date night, anniversary, valentines, valentine, romantic dinner, tinder, bumble, my crush',
  party: `party, parties, clubbing, nightclub, night out, housewarming, hen do, stag do, bachelorette, new years eve,
    nye, rave, leaving do, christmas do, girls night, gallery opening`,
  travel: `flight, flying, airport, plane, road trip, travel, traveling, travelling, long haul, red eye, layover,
    train ride, train journey, long drive, bus ride, car ride, overnight train`,
  beach: 'beach, pool, poolside, seaside, sunbathing, snorkeling, snorkelling, water park, lido',
  sport: `gym, workout, work out, working out, yoga, hot yoga, pilates, tennis, jog, jogging, a run, morning run,
    go running, going running, trail run, exercise, spin class, crossfit, marathon, 5k, 10k, parkrun, sport, sports, hiit`,
  outdoors: 'hike, hiking, camping, trek, trekking, trail, trails, glamping, fishing, kayaking, campfire, hillwalking',
  home: `at home, from home, wfh, staying in, stay in, staying home, stay home, night in, sofa, couch, lazy day,
    around the house, not leaving the house, not going out, not going anywhere, going nowhere, loungewear, home office, duvet day`,
  work: `office, business casual, casual friday, for work, to work in, at work, workday, work day, client, clients,
    conference, presentation, boardroom, work outfit, work clothes, work appropriate, work look, go to work,
    going to work, back to work, wear to work, off to work, new job, networking, corporate, wrk`,
  casual:
    'casual, casually, errands, everyday, brunch, groceries, grocery, school run, supermarket, post office, coffee run',
});

const occasionHints = phraseTable<Occasion>({
  funeral: 'died, passed, mourning, cemetery, condolences, eulogy',
  wedding: 'marrying, married, reception',
  interview: 'audition, role, position, applied, final round',
  formal: 'ball, ballet, symphony, fundraiser, embassy',
  date: 'romantic, boyfriend, girlfriend',
  party: 'birthday, stag, hen, bday, club, bash, cocktails, dancing, karaoke, celebration',
  travel: 'trip, journey, ferry, fly, drive, driving, train',
  beach: 'swimming, sand, sea, ocean, surfing',
  sport: `run, running, training, football, soccer, basketball, volleyball, netball, cycling, lifting, weights, golf,
    badminton, squash, padel, climbing, bouldering, boxing, zumba, treadmill`,
  outdoors: 'outdoors, mountain, mountains, forest, woods, countryside, national park, tent, hills',
  home: 'home, lounging, netflix, lazy, indoors',
  work: 'work, meeting with, meetings, a meeting, boss, job, shift, teach, teaching, colleagues, internship, presenting',
  casual:
    'coffee, lunch, shopping, hanging out, hang out, pub, market, dog walk, in laws, lectures, campus, concert, gig',
});

const conditionNames = phraseTable<Conditions>({
  hot: `hot, heat, heatwave, scorching, scorcher, sweltering, boiling, roasting, humid, muggy, baking out, blazing,
    warm out, warm outside, warm day, warm weather, warm evening, warm night, is warm, very warm, really warm, tropical,
    sizzling, stifling, melting, hottest, triple digits, like an oven, like a sauna, sweaty weather`,
  mild: 'mild, cool out, cool outside, breezy',
  cold: `cold, colder, coldest, freezing, chilly, frost, frosty, icy, snow, snows, snowing, snowy, snowstorm, blizzard, sleet,
    nippy, below zero, sub zero, subzero, frigid, arctic, wintry, baltic`,
  rain: `rain, rains, raining, rainy, drizzle, drizzling, drizzly, pouring, downpour, showers, wet, storm, storms,
    stormy, thunderstorm, thunderstorms, monsoon, chucking it down, tipping it down, bucketing, soggy`,
});

const nudgeNames = phraseTable<Nudge>({
  dressier: `dressier, smarter, fancier, more formal, more dressy, more elegant, more polished, more professional,
    too casual, less casual, dress it up, more dressed up`,
  plainer: `more casual, more relaxed, less formal, less dressy, too formal, too dressy, too fancy, too smart, too stuffy,
    dress it down, comfier, more comfortable`,
  warmer: 'warmer, cosier, cozier, more layers, something warm, me warm, stay warm, keep warm, not warm enough',
  lighter: 'lighter, cooler, fewer layers, too warm, too heavy',
  bolder: `bolder, brighter, less boring, more fun, more interesting, more colour, more color, more colourful,
    more colorful, some colour, some color, pop of colour, pop of color`,
  quieter: 'quieter, subtler, tone it down, too loud, too bright, less colour, less color, more neutral, monochrome',
});

const placesOnTheBody = phraseTable<Category>({
  top: 'else on top, different on top',
  bottom: 'else on my legs, different on my legs',
  shoes: 'else on my feet, different on my feet, else for my feet',
});

/** Longer phrases win, so these keep a word inside them from being taken at face value. */
const idioms = phraseSet(`dress code, dress me, dress up, dress down, to dress, i dress, people dress, at the top,
  over the top, on top, top of, up to date, red wine, white wine, black friday, hot chocolate, hot tub, hot dog, a cold one,
  have a cold, got a cold, with a cold, cold feet, work together, it work, them work, would work, will work, not work,
  that work, work better, to work with, after work, off work, no work, to watch, watch a, watch the, cape town, shades of, sleeping bag`);

const entry = ([phrase]: [string, unknown], cue: Cue): [string, Cue] => [phrase, cue];

export const cues: ReadonlyMap<string, Cue> = new Map([
  ...[...clothingPhrases].map((pair) => entry(pair, { clothing: pair[1] })),
  ...occasionHints.map((pair) => entry(pair, { hint: pair[1] })),
  ...occasionNames.map((pair) => entry(pair, { occasion: pair[1] })),
  ...conditionNames.map((pair) => entry(pair, { condition: pair[1] })),
  ...nudgeNames.map((pair) => entry(pair, { nudge: pair[1] })),
  ...[...idioms].map((phrase): [string, Cue] => [phrase, {}]),
  ['my black tie', { clothing: { category: 'accessory', subcategory: 'tie', color: 'black' } }],
  ['smart casual', { occasion: 'casual', nudge: 'dressier' }],
  ['hot date', { occasion: 'date' }],
  ...placesOnTheBody.map((pair) => entry(pair, { clothing: { category: pair[1] } })),
]);
