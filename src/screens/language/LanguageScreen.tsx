import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { GroupedItem } from '@/components/ui/GroupedItem';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StateView } from '@/components/ui/StateView';
import { useScreenContentStyle } from '@/components/ui/useScreenContentStyle';
import { LANGUAGES } from '@/core/languages';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';
import { LanguageRow } from './LanguageRow';
import { listLanguageSections } from './listLanguageSections';
import { useModelStatuses } from './useModelStatuses';

/** Fills a tall phone in the first frame. */
const INITIAL_ROW_COUNT = 18;

export function LanguageScreen(): ReactElement {
  const { settings } = useApp().controllers;
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const targetLang = useAppStore('settings', (state) => state.targetLang);
  const modelStatuses = useModelStatuses();
  const [query, setQuery] = useState('');

  function chooseLanguage(tag: string): void {
    settings.saveSettings({ targetLang: tag });
    navigation.goBack();
  }

  function clearQuery(): void {
    setQuery('');
  }

  return (
    <Screen title="Translate to">
      <View style={[contentStyle, styles.search]}>
        <SearchField label="Search languages" value={query} onChangeText={setQuery} />
      </View>
      <SectionList
        sections={listLanguageSections(query, targetLang, modelStatuses)}
        keyExtractor={({ tag }) => tag}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyle, styles.list]}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <SectionHeading title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <GroupedItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <LanguageRow
              language={item}
              modelStatus={modelStatuses[item.tag]}
              isSelected={item.tag === targetLang}
              onPress={() => {
                chooseLanguage(item.tag);
              }}
            />
          </GroupedItem>
        )}
        ListEmptyComponent={
          <StateView
            icon={SearchX}
            title="No matching language"
            detail={`Cueline translates into ${LANGUAGES.length} languages. Search by the English name or the language's own.`}
            actions={[{ label: 'Show all languages', onPress: clearQuery }]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 0, paddingBottom: spacing.xxs },
  list: { paddingTop: 0 },
  heading: { paddingVertical: spacing.s },
});
