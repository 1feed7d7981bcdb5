import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { hasAllPermissions } from '@/stores/hasAllPermissions';
import { spacing } from '@/theme/tokens';
import { PurchaseNotice } from './PurchaseNotice';

function BuyButton(): ReactElement {
  const { loadOffer, buyRoller } = useApp().controllers.entitlement;
  const price = useAppStore('entitlement', (state) => state.price);
  const purchaseStatus = useAppStore('entitlement', (state) => state.purchaseStatus);

  if (purchaseStatus === 'pending') {
    return <Button label="Payment pending" variant="secondary" onPress={buyRoller} isDisabled />;
  }
  if (price.status === 'unavailable') return <Button label="Try again" onPress={loadOffer} />;
  return (
    <Button
      label={price.status === 'loaded' ? `Buy for ${price.text}` : 'Loading the price'}
      onPress={buyRoller}
      isLoading={price.status === 'loading' || purchaseStatus === 'purchasing'}
      isDisabled={purchaseStatus === 'restoring'}
    />
  );
}

function RestoreButton(): ReactElement {
  const { restorePurchase } = useApp().controllers.entitlement;
  const purchaseStatus = useAppStore('entitlement', (state) => state.purchaseStatus);
  return (
    <Button
      label={purchaseStatus === 'pending' ? 'Check again' : 'Restore purchase'}
      variant="text"
      onPress={restorePurchase}
      isLoading={purchaseStatus === 'restoring'}
      isDisabled={purchaseStatus === 'purchasing'}
    />
  );
}

function ShowRollerButton(): ReactElement {
  const { entitlement, overlay } = useApp().controllers;
  const navigation = useNavigation();
  const canShowOverlay = useAppStore('permissions', hasAllPermissions);

  function showRoller(): void {
    entitlement.chooseMode('roller');
    if (!canShowOverlay) {
      navigation.navigate('Onboarding');
      return;
    }
    navigation.goBack();
    overlay.showOverlay();
  }

  return <Button label="Show the roller" onPress={showRoller} />;
}

export function PurchaseFooter({ isLandscape }: { isLandscape: boolean }): ReactElement {
  const navigation = useNavigation();
  const rollerUnlocked = useAppStore('entitlement', (state) => state.rollerUnlocked);

  function closeScreen(): void {
    navigation.goBack();
  }

  return (
    <View style={[styles.footer, isLandscape && styles.row]}>
      <View style={isLandscape && styles.column}>
        <PurchaseNotice />
      </View>
      <View style={isLandscape && [styles.column, styles.buttonRow]}>
        <View style={isLandscape && styles.column}>
          {rollerUnlocked ? <ShowRollerButton /> : <BuyButton />}
        </View>
        {rollerUnlocked ? (
          <Button label="Done" variant="text" onPress={closeScreen} />
        ) : (
          <RestoreButton />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.s, marginBottom: -spacing.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.l },
  buttonRow: { flexDirection: 'row', gap: spacing.xxs },
  column: { flex: 1 },
});
