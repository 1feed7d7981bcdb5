import { createLines, type Song } from './song';

const CHORUS = `
  夜明けの地図をひろげて | Unfold the map of the dawn
  まだ名前のない海へ | Toward a sea with no name yet
  君の声を帆に受けて | With your voice in my sail
  どこまでも進んでゆく | I will keep on going
  消えかけた星のかわりに | In place of the fading stars
  小さな歌を灯そう | Let us light a little song
  迷った道のすべてが | Every road where we got lost
  いつか航路になるから | Will be our course one day
`;

export const japaneseSong: Song = {
  id: 'map-of-dawn',
  title: '夜明けの地図',
  artist: 'ミナト航路',
  durationMs: 214_000,
  language: 'ja',
  translationLanguage: 'en',
  hue: 200,
  format: 'synced',
  lines: createLines(
    10_000,
    5000,
    `
    始発を待つホームで | On the platform, before the first train
    白い息を数えてた | I was counting my white breaths
    ポケットの中の切符は | The ticket in my pocket
    行き先がにじんでる | Has a blurred destination
    坂の下の港から | From the harbour below the hill
    汽笛がひとつ聞こえた | I heard a single whistle
    眠ったままの町に | To the town still asleep
    そっと手を振った | I quietly waved goodbye
    言えなかった言葉を | The words I could not say
    かばんの底にしまって | Lie at the bottom of my bag
    窓に映る自分と | The face in the window and I
    少しだけ笑いあう | Share the smallest smile
    線路は東へ曲がる | The tracks bend to the east
    空がほどけてゆく | The sky begins to loosen
    ${CHORUS}
    知らない駅のベンチで | On a bench at an unknown station
    みかんを半分こした | We split a tangerine in two
    潮の匂いの風が | A wind that smelled of the tide
    ページをめくってゆく | Keeps turning the pages
    遠回りも悪くない | The long way round is not so bad
    今ならそう思える | I can believe that now
    ${CHORUS}
    朝がここまで来ている | The morning is almost here
    さあ、錨を上げよう | Come, let us raise the anchor
  `,
  ),
};
