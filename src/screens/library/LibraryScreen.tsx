import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
import { useApp } from '@/hooks/useApp';
import type { LibraryStoreState } from '@/stores/libraryStore';
import { describeClearAll } from './describeClearAll';
import { SummaryList } from './SummaryList';
import { UsageCard } from './UsageCard';
import { useLibrary } from './useLibrary';

function LibraryContent({ library }: { library: LibraryStoreState }): ReactElement {
  const { loadLibrary } = useApp().controllers.library;
  const navigation = useNavigation();

  if (library.status === 'failed') {
    return (
      <ScreenScrollView>
        <StateView
          icon={TriangleAlert}
          tone="error"
          title="Couldn't open your library"
          detail="Cueline couldn't read your phone's storage. None of your lyrics were deleted."
          actions={[{ label: 'Retry', onPress: loadLibrary }]}
        />
      </ScreenScrollView>
    );
  }
  if (library.status === 'loading' || library.summaries.length > 0) {
    return <SummaryList library={library} />;
  }
  return (
    <ScreenScrollView>
      <UsageCard {...library} />
      <StateView
        icon={LibraryBig}
        title="No saved lyrics yet"
        detail="Play a song with Cueline on screen. Its lyrics are saved here and work offline."
        actions={[
          {
            label: 'Go to Home',
            onPress: () => {
              navigation.goBack();
            },
          },
        ]}
      />
    </ScreenScrollView>
  );
}

export function LibraryScreen(): ReactElement {
  const { clearLibrary } = useApp().controllers.library;
  const library = useLibrary();
  const [isConfirming, setIsConfirming] = useState(false);
  // Set when the sheet opens, so that its text does not change while it fades out.
  const [confirmationMessage, setConfirmationMessage] = useState('');
  const [isClearing, setIsClearing] = useState(false);

  async function clearAll(): Promise<void> {
    setIsConfirming(false);
    setIsClearing(true);
    await clearLibrary();
    setIsClearing(false);
  }

  const clearButton = library.status === 'loaded' && library.summaries.length > 0 && (
    <Button
      variant="destructiveText"
      size="compact"
      label="Clear all"
      isLoading={isClearing}
      onPress={() => {
        setConfirmationMessage(describeClearAll(library.summaries));
        setIsConfirming(true);
      }}
    />
  );

  return (
    <Screen title="Library" action={clearButton}>
      <LibraryContent library={library} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Clear your library?"
        message={confirmationMessage}
        confirmLabel="Delete all"
        onConfirm={() => void clearAll()}
        onCancel={() => {
          setIsConfirming(false);
        }}
      />
    </Screen>
  );
}
