// One song in two languages, so each version is the other's translation.
import { createLines, type Song } from './song';

const CHORUS = `
  We slipped out after dark | Salimos a la noche oscura
  Let the current take the lead | Deja que mande el agua
  Little lights go drifting by | Pasan las lucecitas
  Every word we do not need | Las palabras que nos sobran
  Climbs into the sky | Suben hacia el cielo
  So watch them, row on row | Míralas, fila tras fila
  Till the harbour takes them | Hasta que el puerto las lleve
  Wherever the waters go | Donde el agua quiera ir
`;

// The first chorus reaches "Little lights go drifting by" at 1:30.
const LINES = createLines(
  14_000,
  4000,
  `
  We slipped out after dark | Salimos a la noche oscura
  With the porch light burning low | Con la luz del portal encendida
  Your coat across my shoulders | Tu abrigo sobre mis hombros
  And a map we didn't know | Y un mapa por descifrar
  The last tram rang behind us | Sonó el último tranvía
  The bakery was warm | La panadería ya ardía
  You counted every streetlamp | Contabas cada farola
  Like the seconds in a storm | Como truenos en el mar
  Down past the shuttered market | Pasando el mercado cerrado
  Where the stairway meets the tide | Donde la escalera toca el agua
  An old man sold us matches | Un viejo nos vendió cerillas
  And a wish to put inside | Y un deseo que guardar
  I wrote mine in pencil | Escribí el mío a lápiz
  You folded yours in two | Doblaste el tuyo en dos
  I never asked the question | Nunca hice la pregunta
  But I think the water knew | Pero el río la escuchó
  Hold it steady, let it go | Sujétalo, déjalo ir
  ${CHORUS}
  Now the bridges fade to silver | Los puentes se vuelven de plata
  And the gulls begin to call | Y las gaviotas despiertan
  There is wax upon your fingers | Tienes cera entre los dedos
  There is sunrise on the wall | Y amanece en la pared
  If they ask us where we wandered | Si preguntan dónde fuimos
  We will say we lost the way | Diremos que nos perdimos
  Two small fires in the distance | Dos fuegos en la distancia
  Leaning out toward the bay | Camino de la bahía
  ${CHORUS}
  Little lights go drifting by | Pasan las lucecitas
  Going home, going home | Vuelven a casa, vuelven ya
`,
);

export const paperLanterns: Song = {
  id: 'paper-lanterns',
  title: 'Paper Lanterns',
  artist: 'Northbound Atlas',
  durationMs: 201_000,
  language: 'en',
  translationLanguage: 'es',
  hue: 14,
  format: 'synced',
  lines: LINES,
};

export const faroles: Song = {
  id: 'faroles',
  title: 'Faroles',
  artist: 'Río Quieto',
  durationMs: 198_000,
  language: 'es',
  translationLanguage: 'en',
  hue: 345,
  format: 'synced',
  lines: LINES.map(({ timeMs, text, translation = '' }) => ({
    timeMs,
    text: translation,
    translation: text,
  })),
};
