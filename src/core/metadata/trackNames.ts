export interface TrackNames {
  title: string;
  artist: string;
}
