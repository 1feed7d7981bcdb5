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
  if (price.status === 'unavailable') return <Button label="Retry" onPress={loadOffer} />;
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
  const { entitlement, navigation, overlay } = useApp().controllers;
  const canShowOverlay = useAppStore('permissions', hasAllPermissions);

  function showRoller(): void {
    entitlement.chooseMode('roller');
    // On any other screen than Home, the overlay would dock.
    navigation.openScreen({ name: canShowOverlay ? 'Home' : 'Onboarding' });
    if (!canShowOverlay) return;
    overlay.showOverlay();
    overlay.expandOverlay();
  }

  return <Button label="Show the roller" onPress={showRoller} />;
}

function DoneButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Done"
      variant="text"
      onPress={() => {
        navigation.goBack();
      }}
    />
  );
}

export function PurchaseFooter(): ReactElement {
  const rollerUnlocked = useAppStore('entitlement', (state) => state.rollerUnlocked);
  return (
    <View style={styles.footer}>
      <PurchaseNotice />
      <View>
        {rollerUnlocked ? <ShowRollerButton /> : <BuyButton />}
        {rollerUnlocked ? <DoneButton /> : <RestoreButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The text button has no fill, so its touch target can extend into the page padding.
  footer: { gap: spacing.s, marginBottom: -spacing.s },
});
