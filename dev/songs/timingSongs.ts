import { createLines, type Song } from './song';

const LONG_VERSES = `
  I have been meaning to tell you about the summer the ferry stopped running and nobody seemed to mind | Quería contarte del verano en que el ferri dejó de pasar y a nadie pareció importarle
  We carried the kitchen table down to the beach | Bajamos la mesa de la cocina hasta la playa
  And your grandmother dealt the cards so slowly that the tide came in around our ankles twice | Y tu abuela repartía las cartas tan despacio que la marea nos mojó los tobillos dos veces
  Stay | Quédate
  That was the only word on the postcard I kept in a dictionary for eleven years | Era la única palabra de la postal que guardé once años en un diccionario
  Somewhere between the entry for harbour and the entry for harvest, where I knew I would never look | Entre la entrada de puerto y la de puesto, donde sabía que nunca iba a mirar
  All of the clocks on the island disagreed | Todos los relojes de la isla discrepaban
  So we ate when the bread was ready and slept when the lighthouse told us to | Así que comíamos al salir el pan y dormíamos cuando lo decía el faro
  And if I take the long way round the story, it is only because you are still in it | Y si doy rodeos al contar la historia es solo porque todavía estás en ella
  Standing in the doorway with the whole unreasonable ocean shining over your shoulder | De pie en la puerta, con todo el océano insensato brillando sobre tu hombro
  Asking if anyone had seen your other shoe | Preguntando si alguien había visto tu otro zapato
  I have been meaning to tell you that I found it, and I never gave it back | Quería contarte que lo encontré y que nunca te lo devolví
`;

export const longLinesSong: Song = {
  id: 'the-long-way-round',
  title: 'The Long Way Round',
  artist: 'Harbour Almanac',
  durationMs: 236_000,
  language: 'en',
  translationLanguage: 'es',
  hue: 165,
  format: 'synced',
  lines: createLines(6000, 6000, LONG_VERSES.repeat(3)),
};

const RAPID_VERSE = `
  Wake up
  Lace up
  Door slam
  Stairwell
  Green light
  Left turn
  Bus lane
  Church bell
  Hot cup
  Cold hands
  Late again
  Oh well
`;
const RAPID_HOOK = `
  Everybody's running on the same old minute
  Nobody remembers what was ever in it
`;

/** From 0:04, 0:14 and 0:24, twelve lines follow each other 300 ms apart. */
export const rapidSong: Song = {
  id: 'rush-minute',
  title: 'Rush Minute',
  artist: 'Turnstile Choir',
  durationMs: 38_000,
  language: 'en',
  hue: 45,
  format: 'synced',
  lines: [4000, 14_000, 24_000].flatMap((startMs) => [
    ...createLines(startMs, 300, RAPID_VERSE),
    ...createLines(startMs + 3600, 3200, RAPID_HOOK),
  ]),
};

const SATELLITE_CHORUS = `
  Slow satellite, come round again
  I leave the roof light on
  Ninety minutes is a lifetime
  When you're on the side of dawn
  Blink once if you can hear me
  Blink twice if you are cold
  Slow satellite, come round again
  Before the night gets old
`;

/** The intro lasts until 0:24, and the interlude from 1:28 to 2:00. */
export const interludeSong: Song = {
  id: 'slow-satellite',
  title: 'Slow Satellite',
  artist: 'Juniper Relay',
  durationMs: 222_000,
  language: 'en',
  hue: 225,
  format: 'synced',
  lines: [
    ...createLines(
      24_000,
      4000,
      `
      I built an aerial from hangers
      And a length of garden wire
      Climbed the ladder after supper
      Then I climbed a little higher
      All the neighbours drew their curtains
      All the dogs forgot to bark
      There's a number in my notebook
      For a pinhole in the dark
      ${SATELLITE_CHORUS}
      -
    `,
    ),
    ...createLines(
      120_000,
      4000,
      `
      There is frost along the gutter
      There is static in my tea
      I have mapped your every crossing
      Have you ever noticed me?
      When they call you down for good
      And you burn across the bay
      I will tell them that I knew you
      From four hundred miles away
      ${SATELLITE_CHORUS}
      Come round again
      Come round again
      -
    `,
    ),
  ],
};
