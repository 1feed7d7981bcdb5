import { useEffect, useEffectEvent, useState } from 'react';
import type { AddressOutcome } from '@/controllers/controllerTypes';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { subscribeToActivityVisibility } from '@/stores/visibility';

export type AddressCheck = AddressOutcome | { status: 'untested' | 'testing' };

const UNTESTED: AddressCheck = { status: 'untested' };

interface AddressForm {
  address: string;
  isUnsaved: boolean;
  /** The latest result of saving or testing `address`. */
  check: AddressCheck;
  editAddress: (text: string) => void;
  /** Returns false when the address is invalid. The typed text then stays. */
  saveAddress: () => boolean;
  saveAndTestAddress: () => void;
}

export function useAddressForm(): AddressForm {
  const { stores, controllers } = useApp();
  const { lyricsSource } = controllers;
  const savedAddress = useAppStore('settings', (settings) => settings.lyricsBaseUrl);
  const [draft, setDraft] = useState<string | null>(null);
  const [check, setCheck] = useState(UNTESTED);

  function editAddress(text: string): void {
    setDraft(text);
    setCheck(UNTESTED);
  }

  function saveAddress(): boolean {
    if (draft === null) return true;
    const outcome = lyricsSource.saveAddress(draft);
    if (outcome.status === 'succeeded') setDraft(null);
    else setCheck(outcome);
    return outcome.status === 'succeeded';
  }

  // Switching to another app does not blur the field.
  const saveOnLeave = useEffectEvent(saveAddress);
  useEffect(
    () =>
      subscribeToActivityVisibility(stores, (isActivityVisible) => {
        if (!isActivityVisible) saveOnLeave();
      }),
    [stores],
  );

  function saveAndTestAddress(): void {
    if (!saveAddress()) return;
    const pendingCheck: AddressCheck = { status: 'testing' };
    setCheck(pendingCheck);
    void lyricsSource.testConnection().then((outcome) => {
      // An edit or a later test has replaced `pendingCheck`, and the outcome is then stale.
      setCheck((currentCheck) => (currentCheck === pendingCheck ? outcome : currentCheck));
    });
  }

  return {
    address: draft ?? savedAddress,
    isUnsaved: draft !== null,
    check,
    editAddress,
    saveAddress,
    saveAndTestAddress,
  };
}
