import { useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatSize } from '@/core/formatSize';
import { formatSongCount } from '@/core/formatSongCount';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { LibraryStoreState } from '@/stores/libraryStore';

function selectLibraryDetail({ status, summaries, totalSizeBytes }: LibraryStoreState): string {
  if (status !== 'loaded') return 'Lyrics saved for offline listening';
  if (summaries.length === 0) return 'No saved lyrics yet';
  return `${formatSongCount(summaries.length)} · ${formatSize(totalSizeBytes)}`;
}

export function Shortcuts(): ReactElement {
  const { controllers } = useApp();
  const navigation = useNavigation();
  const libraryDetail = useAppStore('library', selectLibraryDetail);
  const rollerUnlocked = useAppStore('entitlement', (state) => state.rollerUnlocked);

  useEffect(() => {
    controllers.library.loadLibrary();
  }, [controllers]);

  return (
    <RowGroup>
      <Row
        icon={Library}
        title="Library"
        detail={libraryDetail}
        onPress={() => {
          navigation.navigate('Library');
        }}
      />
      <Row
        icon={Settings}
        title="Settings"
        detail="Font size, timing, translation"
        onPress={() => {
          navigation.navigate('Settings');
        }}
      />
      <Row
        icon={Sparkles}
        iconTone="accent"
        title="Premium"
        detail={rollerUnlocked ? 'The focused roller is yours' : 'Unlock the focused roller'}
        onPress={() => {
          navigation.navigate('Premium');
        }}
      />
    </RowGroup>
  );
}
