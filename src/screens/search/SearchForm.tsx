import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { TrackNames } from '@/core/metadata/trackNames';
import { spacing } from '@/theme/tokens';

interface SearchFormProps {
  initialNames: TrackNames;
  onSubmit: (names: TrackNames) => void;
}

/** Owns the typed text, so that typing does not render the results. */
export function SearchForm({ initialNames, onSubmit }: SearchFormProps): ReactElement {
  const [title, setTitle] = useState(initialNames.title);
  const [artist, setArtist] = useState(initialNames.artist);
  const [wasSubmittedBlank, setWasSubmittedBlank] = useState(false);
  const artistInput = useRef<TextInput>(null);
  const { width, height } = useWindowDimensions();
  // In landscape, stacked fields would push every result off the screen.
  const isLandscape = width > height;
  const isBlank = title.trim() === '' && artist.trim() === '';

  function submitForm(): void {
    setWasSubmittedBlank(isBlank);
    if (isBlank) return;
    Keyboard.dismiss();
    onSubmit({ title, artist });
  }

  return (
    <View style={styles.form}>
      <View style={[styles.form, isLandscape && styles.row]}>
        <View style={isLandscape && styles.column}>
          <TextField
            label="Title"
            value={title}
            onChangeText={setTitle}
            error={wasSubmittedBlank && isBlank ? 'Enter a title or an artist.' : null}
            autoCorrect={false}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => artistInput.current?.focus()}
          />
        </View>
        <View style={isLandscape && styles.column}>
          <TextField
            ref={artistInput}
            label="Artist"
            value={artist}
            onChangeText={setArtist}
            autoCorrect={false}
            autoCapitalize="words"
            returnKeyType="search"
            onSubmitEditing={submitForm}
          />
        </View>
      </View>
      <Button label="Search" icon={Search} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.s },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
