import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme/tokens';
import { useAddressForm, type AddressCheck } from './useAddressForm';

function getStatusBadge(check: AddressCheck, address: string, isUnsaved: boolean): BadgeProps {
  if (isUnsaved) return { label: 'Not saved yet' };
  if (address === '') return { label: 'No source' };
  switch (check.status) {
    case 'untested':
      return { label: 'Saved' };
    case 'testing':
      return { label: 'Testing', tone: 'accent' };
    case 'succeeded':
      return { label: 'Connected', tone: 'success', icon: Check };
    case 'failed':
      return { label: 'Not connected', tone: 'error' };
  }
}

export function LyricsSourceSection({ onFocus }: { onFocus: () => void }): ReactElement {
  const navigation = useNavigation();
  const { address, isUnsaved, check, editAddress, saveAddress, saveAndTestAddress } =
    useAddressForm();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isUnsaved, ({ data: { action } }) => {
    if (saveAddress()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <>
      <SectionHeading title="Lyrics source" />
      <Card style={styles.card}>
        <TextField
          label="Address"
          placeholder="https://"
          isInsideCard
          value={address}
          error={check.status === 'failed' ? check.message : null}
          inputMode="url"
          enterKeyHint="done"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={editAddress}
          onFocus={onFocus}
          onBlur={saveAddress}
          onSubmitEditing={address.trim() === '' ? saveAddress : saveAndTestAddress}
        />
        <View style={styles.status}>
          <View collapsable={false} aria-live="polite">
            <Badge {...getStatusBadge(check, address, isUnsaved)} />
          </View>
          <Button
            variant="secondary"
            size="compact"
            label="Test"
            isLoading={check.status === 'testing'}
            onPress={saveAndTestAddress}
          />
        </View>
        <AppText variant="detail" color="textSecondary">
          Cueline asks this service for lyrics. It receives the title, artist and length of a song,
          and only while Cueline is on screen.
        </AppText>
      </Card>
      <ConfirmationSheet
        isVisible={blockedAction !== null}
        title="Discard this address?"
        message="It can't be saved as it is typed. Your lyrics source stays as it was."
        confirmLabel="Discard"
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
        onCancel={() => {
          setBlockedAction(null);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
