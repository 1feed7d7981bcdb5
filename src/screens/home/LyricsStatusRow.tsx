import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { Track } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { LyricsLookup } from '@/stores/lyricsStore';
import { selectIsOffline } from '@/stores/selectIsOffline';
import { sizes, spacing } from '@/theme/tokens';

function getStatusBadge(lookup: LyricsLookup, isOffline: boolean): BadgeProps {
  switch (lookup.status) {
    case 'found': {
      if (isOffline) return { label: 'Offline-cached', tone: 'success', icon: CloudOff };
      const label = lookup.entry.synced ? 'Found · synced' : 'Found · plain';
      return { label, tone: 'success', icon: Check };
    }
    case 'no-track':
    case 'searching':
      return { label: 'Searching', tone: 'accent' };
    case 'not-found':
      return { label: 'No match' };
    case 'offline':
      return { label: 'Offline-missing', icon: CloudOff };
    case 'no-source':
      return { label: 'No source' };
    case 'unreachable':
      return { label: 'No answer', tone: 'error' };
    case 'rate-limited':
      return { label: 'Waiting', tone: 'accent' };
    case 'not-played':
    case 'long-media':
      return { label: 'Not looked up' };
  }
}

export function LyricsStatusRow({ track }: { track: Track }): ReactElement {
  const { navigation } = useApp().controllers;
  const lookup = useAppStore('lyrics', (state) => state.lookup);
  const isOffline = useAppStore('device', selectIsOffline);
  const hasNoticeSearchAction = lookup.status === 'not-found' || lookup.status === 'no-source';
  return (
    <View style={styles.row}>
      <Badge {...getStatusBadge(lookup, isOffline)} />
      {!hasNoticeSearchAction && (
        <Button
          variant="text"
          size="compact"
          icon={Search}
          label={lookup.status === 'found' ? 'Wrong lyrics?' : 'Search manually'}
          onPress={() => {
            navigation.openScreen({ name: 'Search', params: { track } });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xxs,
    // Aligns the button's label, rather than its padding, with the progress bar.
    marginEnd: -spacing.s,
  },
});
