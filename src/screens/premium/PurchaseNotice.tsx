import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useAppStore } from '@/hooks/useAppStore';
import type { EntitlementStoreState } from '@/stores/entitlementStore';
import { radii, spacing } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';

interface Notice {
  text: string;
  /** Without it, the notice is a plain caption. */
  banner?: { icon: LucideIcon; tone: Tone };
}

const NOTICES = {
  idle: { text: 'Pay once and keep it. No subscription.' },
  purchasing: { text: 'Finish your purchase in Google Play.' },
  restoring: { text: 'Checking your Google account…' },
  owned: {
    text: 'The roller is yours. Thank you!',
    banner: { icon: CircleCheck, tone: 'success' },
  },
  pending: {
    text: 'The roller unlocks as soon as your payment is confirmed.',
    banner: { icon: Hourglass, tone: 'accent' },
  },
  'store-unavailable': {
    text: "Can't reach Google Play. Are you online and signed in?",
    banner: { icon: CloudOff, tone: 'neutral' },
  },
  'purchase-failed': {
    text: "The purchase didn't finish. Try again, or restore it if you've paid.",
    banner: { icon: CircleAlert, tone: 'error' },
  },
  'restore-failed': {
    text: "Couldn't check your purchases. Make sure you're online.",
    banner: { icon: CircleAlert, tone: 'error' },
  },
  'nothing-to-restore': {
    text: 'Nothing to restore. Check which account Google Play is using.',
    banner: { icon: SearchX, tone: 'neutral' },
  },
} satisfies Record<string, Notice>;

function selectNotice({ rollerUnlocked, price, purchaseStatus }: EntitlementStoreState): Notice {
  if (rollerUnlocked) return NOTICES.owned;
  const isStoreUnavailable = purchaseStatus === 'idle' && price.status === 'unavailable';
  return NOTICES[isStoreUnavailable ? 'store-unavailable' : purchaseStatus];
}

/** Always has the height of two lines, so that a change of state moves nothing. */
export function PurchaseNotice(): ReactElement {
  const { colors } = useTheme();
  const { text, banner } = useAppStore('entitlement', selectNotice);
  const tone = tones[banner?.tone ?? 'neutral'];
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.notice, banner && { backgroundColor: colors[tone.container] }]}
    >
      {banner && <banner.icon size={18} color={colors[tone.content]} />}
      <AppText
        variant="detail"
        color={banner ? 'textPrimary' : 'textSecondary'}
        style={[styles.text, !banner && styles.caption]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: 52,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
  caption: { textAlign: 'center' },
});
