import { useNavigation, type NavigationProp } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { StateView } from '@/components/ui/StateView';
import { useScreenContentStyle } from '@/components/ui/useScreenContentStyle';
import type { LibraryStoreState } from '@/stores/libraryStore';
import type { ScreenParams } from '@/stores/navigationStore';
import { spacing } from '@/theme/tokens';
import { SummaryRow, SummaryRowSkeleton } from './SummaryRow';
import type { SwipeableRef } from './SwipeToDelete';
import { UsageCard } from './UsageCard';
import { useSummarySearch } from './useSummarySearch';

/** Fills a tall phone in the first frame. */
const INITIAL_ROW_COUNT = 11;
/** In viewport heights. Each mounted row holds two gesture handlers. */
const RENDER_WINDOW_SIZE = 7;
/** New results replace every mounted row in one render. */
const SEARCH_RENDER_WINDOW_SIZE = 2;
const SKELETON_ROW_COUNT = 6;
/** In a shorter window, the usage card and the keyboard would leave no height for search results. */
const MIN_TALL_WINDOW_HEIGHT = 700;

function ListSkeleton(): ReactElement {
  return (
    <View accessible aria-busy aria-label="Loading your library">
      <RowGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SummaryRowSkeleton key={index} />
        ))}
      </RowGroup>
    </View>
  );
}

export function SummaryList({ library }: { library: LibraryStoreState }): ReactElement {
  const navigation = useNavigation<NavigationProp<ScreenParams>>();
  const contentStyle = useScreenContentStyle();
  const { query, setQuery, matches } = useSummarySearch(library.summaries);
  const { height, fontScale } = useWindowDimensions();
  const isUsageShown = query === '' || height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const swipedRow = useRef<SwipeableRef>(null);

  /** Closes the row that was swiped before, so that at most one is open. */
  const setSwipedRow = useCallback((row: SwipeableRef | null) => {
    if (swipedRow.current !== row) swipedRow.current?.current?.close();
    swipedRow.current = row;
  }, []);

  const openEntry = useCallback(
    (trackId: string) => {
      setSwipedRow(null);
      navigation.navigate('LibraryEntry', { trackId });
    },
    [navigation, setSwipedRow],
  );

  function clearQuery(): void {
    setQuery('');
  }

  return (
    <FlatList
      testID="library-list"
      data={matches}
      keyExtractor={({ track }) => track.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={query === '' ? RENDER_WINDOW_SIZE : SEARCH_RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      onScrollBeginDrag={() => {
        setSwipedRow(null);
      }}
      renderItem={({ item, index }) => (
        <SummaryRow
          summary={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onOpen={openEntry}
          onSwipeStart={setSwipedRow}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {isUsageShown && <UsageCard {...library} />}
          <SearchField label="Search title or artist" value={query} onChangeText={setQuery} />
        </View>
      }
      ListEmptyComponent={
        library.status === 'loading' ? (
          <ListSkeleton />
        ) : (
          <StateView
            icon={SearchX}
            title="No matching songs"
            detail="Try another word from the title or the artist's name."
            actions={[{ label: 'Show all songs', onPress: clearQuery }]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.s, paddingBottom: spacing.s } });
