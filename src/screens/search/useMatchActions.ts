import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { LyricsResult, Track } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';

interface MatchActions {
  chooseResult: (result: LyricsResult) => void;
  pickFile: () => void;
  /** Why the last picked file was rejected; null when there is nothing to report. */
  fileError: string | null;
  dismissFileError: () => void;
}

/** The two ways to store a match for `track`. Both leave the screen when they succeed. */
export function useMatchActions(track: Track, shouldPickFile: boolean): MatchActions {
  const { controllers } = useApp();
  const navigation = useNavigation();
  const isActivityVisible = useAppStore('device', (device) => device.isActivityVisible);
  const [fileError, setFileError] = useState<string | null>(null);
  const hasChosen = useRef(false);
  const isPickPending = useRef(shouldPickFile);

  const leaveScreen = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  const chooseResult = useCallback(
    (result: LyricsResult) => {
      if (hasChosen.current) return;
      hasChosen.current = true;
      void controllers.manualMatch.chooseResult(track, result).then(leaveScreen);
    },
    [controllers, leaveScreen, track],
  );

  const pickFile = useCallback(() => {
    void controllers.manualMatch.importLyricsFile(track).then((outcome) => {
      setFileError(outcome.status === 'rejected' ? outcome.message : null);
      if (outcome.status === 'imported') leaveScreen();
    });
  }, [controllers, leaveScreen, track]);

  // The picker requires an Activity, and a request from the overlay can arrive before it starts.
  useEffect(() => {
    if (!isPickPending.current || !isActivityVisible) return;
    isPickPending.current = false;
    pickFile();
  }, [isActivityVisible, pickFile]);

  return {
    chooseResult,
    pickFile,
    fileError,
    dismissFileError: () => {
      setFileError(null);
    },
  };
}
