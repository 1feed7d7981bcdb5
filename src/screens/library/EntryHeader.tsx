import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GeneratedCover, getCoverRadius } from '@/components/ui/GeneratedCover';
import { SkeletonBar } from '@/components/ui/SkeletonBar';
import { formatDuration } from '@/core/formatDuration';
import { isFromSource } from '@/core/isFromSource';
import type { LyricsEntry, LyricsOrigin, Track } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { sizes, spacing } from '@/theme/tokens';
import { formatDay } from './formatDay';

const COVER_SIZE = 72;

interface EntryHeaderProps {
  track: Track;
  entry: LyricsEntry;
  onRefreshed: (entry: LyricsEntry) => void;
  onDelete: () => void;
}

function getOriginName(origin: LyricsOrigin): string {
  return origin.kind === 'file' ? origin.fileName : origin.baseUrl.replace(/^https?:\/\//, '');
}

export function EntryHeader({
  track,
  entry,
  onRefreshed,
  onDelete,
}: EntryHeaderProps): ReactElement {
  const { library } = useApp().controllers;
  const canRefresh = useAppStore('settings', ({ lyricsBaseUrl }) =>
    isFromSource(entry.origin, lyricsBaseUrl),
  );
  const [isRefreshing, setIsRefreshing] = useState(false);
  const duration = track.durationMs === null ? '' : formatDuration(track.durationMs);
  const detail = [track.artist, duration].filter(Boolean).join(' · ');

  async function refreshEntry(): Promise<void> {
    setIsRefreshing(true);
    const outcome = await library.refreshEntry(track, entry);
    setIsRefreshing(false);
    if (outcome.status === 'refreshed') onRefreshed(outcome.entry);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.song}>
        <GeneratedCover id={track.id} title={track.title} size={COVER_SIZE} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" style={styles.name}>
            {track.title}
          </AppText>
          {detail !== '' && (
            <AppText variant="detail" color="textSecondary" style={styles.name}>
              {detail}
            </AppText>
          )}
          <View style={styles.badges}>
            {entry.synced ? <Badge label="Synced" tone="accent" /> : <Badge label="Plain" />}
            {entry.manualMatch && <Badge label="Your pick" />}
          </View>
        </View>
      </View>
      <AppText variant="detail" color="textSecondary" style={styles.origin}>
        From {getOriginName(entry.origin)} · {formatDay(entry.fetchedAt)}
      </AppText>
      <View style={styles.actions}>
        {canRefresh && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              size="compact"
              icon={RefreshCw}
              label="Refresh"
              isLoading={isRefreshing}
              onPress={() => void refreshEntry()}
            />
          </View>
        )}
        <View style={styles.action}>
          <Button
            variant="destructive"
            size="compact"
            icon={Trash2}
            label="Delete"
            onPress={onDelete}
          />
        </View>
      </View>
    </Card>
  );
}

export function EntryHeaderSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.song}>
        <SkeletonBar width={COVER_SIZE} height={COVER_SIZE} radius={getCoverRadius(COVER_SIZE)} />
        <View style={[styles.texts, styles.skeletonTexts]}>
          <SkeletonBar width="64%" height={16} />
          <SkeletonBar width="44%" />
          <SkeletonBar width={60} height={24} />
        </View>
      </View>
      <View style={[styles.origin, styles.skeletonOrigin]}>
        <SkeletonBar width="60%" />
      </View>
      <View style={styles.skeletonActions}>
        <SkeletonBar width="100%" height={36} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets extend 6 dp beyond their pills.
  card: { paddingBottom: spacing.m - 6, marginBottom: spacing.m },
  song: { flexDirection: 'row', gap: spacing.m },
  texts: { flex: 1, gap: 2 },
  name: { textAlign: 'left' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  origin: { marginTop: spacing.s, marginBottom: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  action: { flexGrow: 1 },
  skeletonTexts: { justifyContent: 'space-between', paddingTop: 3 },
  skeletonOrigin: { paddingVertical: 3 },
  skeletonActions: { justifyContent: 'center', height: sizes.touchTarget },
});
