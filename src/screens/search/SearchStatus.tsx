import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StateView } from '@/components/ui/StateView';
import type { SearchOutcome } from '@/controllers/controllerTypes';

interface SearchStatusProps {
  /** `succeeded` stands for a search without results. */
  status: SearchOutcome['status'];
  onRetry: () => void;
}

/** Says why there are no candidates, and what to do next. */
export function SearchStatus({ status, onRetry }: SearchStatusProps): ReactElement {
  const navigation = useNavigation();
  const retryAction = { label: 'Retry', onPress: onRetry };
  const openSourceSettings = (): void => {
    navigation.navigate('Settings', { section: 'lyrics-source' });
  };

  const viewsByStatus: Record<SearchOutcome['status'], ComponentProps<typeof StateView>> = {
    succeeded: {
      icon: SearchX,
      title: 'No results',
      detail: 'Check the spelling, or try the title on its own.',
    },
    offline: {
      icon: WifiOff,
      title: "You're offline",
      detail: 'Results will load once you reconnect.',
    },
    'rate-limited': {
      icon: Hourglass,
      title: 'The lyrics source is busy',
      detail: 'Wait a minute, then try again.',
      actions: [retryAction],
    },
    unreachable: {
      icon: CloudAlert,
      tone: 'error',
      title: "Couldn't reach the lyrics source",
      detail: 'It may be down or slow right now.',
      actions: [retryAction, { label: 'Check source', onPress: openSourceSettings }],
    },
    'no-source': {
      icon: Unplug,
      title: 'No lyrics source',
      detail: 'Add the address of a lyrics service to search it, or use a file from your phone.',
      actions: [{ label: 'Set a source', onPress: openSourceSettings }],
    },
  };

  return (
    <Card style={styles.card}>
      <StateView {...viewsByStatus[status]} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
