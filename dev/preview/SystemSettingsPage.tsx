import './systemSettings.css';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '@/services/dependencies/permissions';
import type { FakePermissions } from '../fakePermissions';
import { Toggle } from './fields';
import logoUrl from './logo.svg';

export const PERMISSION_LABELS = {
  overlay: 'Display over other apps',
  notificationAccess: 'Notification access',
};

interface SystemSettingsPageProps {
  page: PermissionName | 'appInfo';
  permissions: FakePermissions;
}

export function SystemSettingsPage({ page, permissions }: SystemSettingsPageProps): ReactElement {
  const status = useStore(permissions.store, (state) => state.status);
  return (
    <section className="layer system-settings" aria-label="Android settings">
      <button
        aria-label="Back to Cueline"
        onClick={() => {
          permissions.returnFromSettings();
        }}
      >
        <ArrowLeft color="currentColor" />
      </button>
      <h1>{page === 'appInfo' ? 'App info' : PERMISSION_LABELS[page]}</h1>
      <figure>
        <img src={logoUrl} alt="" width={56} />
        Cueline
      </figure>
      {page !== 'appInfo' && (
        <Toggle
          label="Allow"
          isChecked={status[page]}
          onChange={(isGranted) => {
            permissions.setStatus({ [page]: isGranted });
          }}
        />
      )}
      <p>This page stands in for Android’s settings. Go back when you are done.</p>
    </section>
  );
}
