import { createLines, type Song } from './song';

const CHORUS = `
  يا قمر الميناء تمهّل | Harbour moon, slow down
  ما زال في القلب كلام | My heart still has things to say
  خذني إلى باب بيتنا | Take me to the door of our house
  حيث ينام الحمام | Where the pigeons sleep
  علّق ضوءك فوق الشراع | Hang your light above the sail
  ودلّني على الطريق | And show me the way
  كل البحار بعيدة | Every sea is far away
  وأنت وحدك الصديق | And you alone are my friend
`;

export const arabicSong: Song = {
  id: 'harbour-moon',
  title: 'قمر الميناء',
  artist: 'نوافذ الرمل',
  durationMs: 208_000,
  language: 'ar',
  translationLanguage: 'en',
  hue: 255,
  format: 'synced',
  lines: createLines(
    10_000,
    5000,
    `
    على الرصيف القديم | On the old pier
    تركتُ فنجان الشاي | I left my cup of tea
    والريح تحمل من بعيد | And the wind brings from afar
    ما تبقّى من الناي | What remains of the flute
    المراكب عادت كلها | The boats have all returned
    والشباك مليئة بالنجوم | With their nets full of stars
    وأنا أعدّ النوافذ | And I count the windows
    بين الموج والغيوم | Between the waves and the clouds
    كتبتُ اسمك على الملح | I wrote your name in the salt
    فقرأه الماء وابتسم | The water read it and smiled
    قال لي لا تستعجل | It told me not to hurry
    كل غياب له نغم | Every absence has its tune
    فجلستُ قرب المنارة | So I sat by the lighthouse
    أغنّي بصوت خفيف | Singing under my breath
    ${CHORUS}
    في السوق رائحة الخبز | The market smells of bread
    والصبح يفتح عينيه | And the morning opens its eyes
    طفل يطارد ظلّه | A child chases his shadow
    والبحر بين يديه | With the sea in his hands
    ${CHORUS}
    يا قمر الميناء تمهّل | Harbour moon, slow down
    ها قد وصلنا بسلام | We have arrived safely
  `,
  ),
};
