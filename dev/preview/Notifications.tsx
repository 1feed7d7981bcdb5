import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Fakes } from '../createFakes';
import { setForeground } from './phoneState';

interface NotificationProps {
  text: string;
  /** The handler of each button, by label. */
  actions: Record<string, () => void>;
}

function Notification({ text, actions }: NotificationProps): ReactElement {
  return (
    <section className="notification">
      <p>
        <small>Notification</small>
        {text}
      </p>
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} className="text-button" onClick={runAction}>
          {label}
        </button>
      ))}
    </section>
  );
}

/** What the phone's notification shade would show. */
export function Notifications({ fakes }: { fakes: Fakes }): ReactElement {
  const { overlayWindow, permissions, billing } = fakes;
  const isShown = useStore(overlayWindow.store, ({ bounds }) => bounds !== null);
  const isLocked = useStore(overlayWindow.store, (state) => state.isLocked);
  const isRevoked = useStore(permissions.store, (state) => state.isRevocationNotificationShown);
  const isPaymentPending = useStore(billing.account, ({ ownership }) => ownership === 'pending');

  function requestHide(): void {
    overlayWindow.emitEvent({ kind: 'hide-requested' });
  }
  function requestUnlock(): void {
    overlayWindow.emitEvent({ kind: 'unlock-requested' });
  }
  function openApp(): void {
    permissions.cancelRevocationNotification();
    setForeground(fakes, 'app');
  }

  return (
    <>
      {isShown && (
        <Notification
          text="Lyrics are floating"
          actions={{ ...(isLocked && { Unlock: requestUnlock }), Hide: requestHide }}
        />
      )}
      {isRevoked && <Notification text="A permission was turned off" actions={{ Open: openApp }} />}
      {isPaymentPending && (
        <Notification
          text="A payment is pending"
          actions={{ Pay: billing.completePendingPurchase }}
        />
      )}
    </>
  );
}
