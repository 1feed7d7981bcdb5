import FileMusic from 'lucide-react-native/icons/file-music';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useScreenContentStyle } from '@/components/ui/useScreenContentStyle';
import { isFromSource } from '@/core/isFromSource';
import type { TrackNames } from '@/core/metadata/trackNames';
import type { Track } from '@/core/model';
import { normalizeTrackMetadata } from '@/core/normalizeTrackMetadata';
import { useAppStore } from '@/hooks/useAppStore';
import type { ScreenProps } from '@/navigation/screenProps';
import { selectEntry } from '@/stores/lyricsStore';
import { spacing } from '@/theme/tokens';
import { CandidateRow } from './CandidateRow';
import { CandidateSkeleton } from './CandidateSkeleton';
import { FileErrorSheet } from './FileErrorSheet';
import { SearchForm } from './SearchForm';
import { SearchStatus } from './SearchStatus';
import { TrackCaption } from './TrackCaption';
import { useManualSearch, type SearchState } from './useManualSearch';
import { useMatchActions } from './useMatchActions';

/** With more results, the file row is outside the viewport, so the title bar offers it too. */
const MAX_SHORT_LIST_LENGTH = 4;

function formatHeading(state: SearchState): string | null {
  if (state.status === 'searching') return 'Searching…';
  if (state.status !== 'succeeded' || state.results.length === 0) return null;
  return state.results.length === 1 ? '1 result' : `${state.results.length} results`;
}

/** Returns the id of the current source's result that is showing for `track`, if any. */
function useResultIdInUse(track: Track): string | null {
  const baseUrl = useAppStore('settings', (settings) => settings.lyricsBaseUrl);
  const entry = useAppStore('lyrics', selectEntry);
  if (entry?.trackId !== track.id || !isFromSource(entry.origin, baseUrl)) return null;
  return entry.origin.resultId;
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { track, shouldPickFile = false } = route.params;
  const contentStyle = useScreenContentStyle();
  const [initialNames] = useState<TrackNames>(() => normalizeTrackMetadata(track) ?? track);
  const { state, submitSearch, repeatSearch } = useManualSearch(track, initialNames);
  const actions = useMatchActions(track, shouldPickFile);
  const resultIdInUse = useResultIdInUse(track);
  const results = state.status === 'succeeded' ? state.results : [];
  const heading = formatHeading(state);

  return (
    <Screen
      title="Find lyrics"
      action={
        results.length > MAX_SHORT_LIST_LENGTH && (
          <Button variant="text" size="compact" label="Use a file" onPress={actions.pickFile} />
        )
      }
    >
      <FlatList
        data={results}
        keyboardShouldPersistTaps="handled"
        // Clipping detaches the header's focused input, which closes the keyboard.
        removeClippedSubviews={false}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <TrackCaption track={track} />
            {state.status !== 'no-source' && (
              <SearchForm initialNames={initialNames} onSubmit={submitSearch} />
            )}
            <View collapsable={false} aria-live="polite">
              {heading !== null && <SectionHeading title={heading} />}
            </View>
          </View>
        }
        ListEmptyComponent={
          state.status === 'searching' ? (
            <CandidateSkeleton />
          ) : (
            <SearchStatus status={state.status} onRetry={repeatSearch} />
          )
        }
        renderItem={({ item, index }) => (
          <CandidateRow
            result={item}
            trackDurationMs={track.durationMs}
            isInUse={item.id === resultIdInUse}
            isFirst={index === 0}
            isLast={index === results.length - 1}
            onChoose={actions.chooseResult}
          />
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <RowGroup>
            <Row
              icon={FileMusic}
              title="Use a lyrics file"
              detail="Pick an .lrc file from your phone"
              onPress={actions.pickFile}
            />
          </RowGroup>
        }
      />
      {actions.fileError !== null && (
        <FileErrorSheet
          message={actions.fileError}
          onPickFile={actions.pickFile}
          onClose={actions.dismissFileError}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.s, marginBottom: spacing.s },
  footer: { marginTop: spacing.s },
});
