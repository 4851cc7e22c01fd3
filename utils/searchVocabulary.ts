/** Words too frequent to index. */
export const STOP_WORDS = 'a an and are do does for how i in is it my of on or the to what when why you your'.split(
  ' ',
);

/** Words that phrase a query as a question. They are indexed, but searched only when the query has no other word. */
export const FILLER_WORDS = [
  'about am as at be by can from have if me must should that there this will with',
  'many much whats where which who',
  'between define definition difference explain happen know mean meaning need please vs',
].flatMap((line) => line.split(' '));

/** Trade words that people write joined, spaced or hyphenated. A stop word inside one is searchable. */
export const COMPOUND_WORDS = [
  'air brake',
  'anti lock',
  'blow out',
  'bob tail',
  'class a',
  'counter steer',
  'cut in',
  'cut out',
  'down grade',
  'down shift',
  'fifth wheel',
  'flat bed',
  'glad hand',
  'haz mat',
  'head light',
  'hydro plane',
  'jack knife',
  'king pin',
  'low boy',
  'off track',
  'pre trip',
  'push rod',
  'rail road',
  'roll over',
  's cam',
  'seat belt',
  'semi trailer',
  'shut off',
  'tail gate',
  'tie down',
  'turn signal',
  'walk around',
  'wig wag',
];

/** Words whose stem would be an unrelated word: "line", "tire", "train", and "pre" for a partly typed "pressure". */
export const UNSTEMMED_WORDS = ['lining', 'tired', 'training', 'pres'];

export const NUMBER_NAMES = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** By document token (singular, with a compound joined): the abbreviations, spellings and synonyms that also find it. */
export const SYNONYMS: Record<string, string[]> = {
  bac: ['drunk', 'dui', 'dwi'],
  backing: ['reverse'],
  brake: ['break'],
  cargo: ['freight', 'load'],
  certificate: ['card'],
  coupling: ['connect', 'hook'],
  crash: ['accident', 'collision', 'wreck'],
  distance: ['far'],
  downgrade: ['downhill', 'hill'],
  drowsy: ['sleepy', 'tired'],
  drunk: ['dui', 'dwi'],
  fatigue: ['sleepy', 'tired'],
  feet: ['foot', 'ft'],
  fog: ['foggy'],
  foot: ['feet', 'ft'],
  hazardous: ['haz'],
  hour: ['hr', 'hrs'],
  icy: ['ice'],
  inspect: ['check', 'inspection'],
  inspection: ['check', 'inspect'],
  lamp: ['light'],
  license: ['licence'],
  material: ['mat'],
  maximum: ['max'],
  minimum: ['min'],
  phone: ['cell', 'cellphone', 'mobile', 'telephone'],
  pound: ['lb', 'lbs'],
  railroad: ['railway', 'train'],
  retarder: ['jake'],
  second: ['sec'],
  sleepy: ['drowsy', 'tired'],
  tire: ['tyre'],
  turnsignal: ['blinker', 'indicator'],
  uncouple: ['disconnect', 'unhook'],
  uncoupling: ['disconnect', 'unhook'],
  violation: ['ticket'],
  windshield: ['windscreen'],
};
