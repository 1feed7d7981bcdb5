import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
import { useApp } from '@/hooks/useApp';
import type { ScreenProps } from '@/navigation/screenProps';
import { EntryHeader, EntryHeaderSkeleton } from './EntryHeader';
import { EntryLines, EntryLinesSkeleton } from './EntryLines';
import { useStoredEntry } from './useStoredEntry';

export function LibraryEntryScreen({
  navigation,
  route,
}: ScreenProps<'LibraryEntry'>): ReactElement {
  const { trackId } = route.params;
  const { library } = useApp().controllers;
  const { storedEntry, setStoredEntry, reloadEntry } = useStoredEntry(trackId);
  const [isConfirming, setIsConfirming] = useState(false);
  const isManualMatch = storedEntry.status === 'loaded' && storedEntry.entry.manualMatch;

  function openDeleteConfirmation(): void {
    setIsConfirming(true);
  }

  function deleteEntry(): void {
    setIsConfirming(false);
    void library.deleteEntry(trackId);
    navigation.goBack();
  }

  return (
    <Screen title="Saved lyrics">
      {storedEntry.status === 'loading' && (
        <ScreenScrollView>
          <View accessible aria-busy aria-label="Loading the lyrics">
            <EntryHeaderSkeleton />
            <EntryLinesSkeleton />
          </View>
        </ScreenScrollView>
      )}
      {storedEntry.status === 'unreadable' && (
        <ScreenScrollView>
          <StateView
            icon={FileX}
            tone="error"
            title="Couldn't open these lyrics"
            detail="The saved copy may be damaged. Cueline looks the song up again when you next play it."
            actions={[
              { label: 'Retry', onPress: reloadEntry },
              { label: 'Delete', onPress: openDeleteConfirmation },
            ]}
          />
        </ScreenScrollView>
      )}
      {storedEntry.status === 'loaded' && (
        <EntryLines
          entry={storedEntry.entry}
          header={
            <EntryHeader
              track={storedEntry.track}
              entry={storedEntry.entry}
              onRefreshed={(entry) => {
                setStoredEntry({ ...storedEntry, entry });
              }}
              onDelete={openDeleteConfirmation}
            />
          }
        />
      )}
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Delete these lyrics?"
        message={
          isManualMatch
            ? 'You picked them by hand and would have to pick them again.'
            : 'Cueline looks them up again when you next play this song online.'
        }
        confirmLabel="Delete lyrics"
        onConfirm={deleteEntry}
        onCancel={() => {
          setIsConfirming(false);
        }}
      />
    </Screen>
  );
}
