import { v4 } from 'uuid';
import { useStore } from 'zustand';
import {
  type FakeSubscription,
  STORE_MODES,
  type StoreMode,
  SUBSCRIPTION_STATUSES,
} from '../fakes/billing';
import type { Device } from '../fakes/device';
import { Select } from './controls';

/** Sets what the app store would. A subscription reaches the account that is signed in. */
export function StoreControls({ device }: { device: Device }) {
  const { storeMode, storeSubscription } = useStore(device);
  const setStatus = (status: FakeSubscription['status']) =>
    device.setState({ storeSubscription: { id: v4(), ...storeSubscription, status } });

  return (
    <>
      <h2>Store</h2>
      <Select
        label="Subscription"
        options={SUBSCRIPTION_STATUSES}
        value={storeSubscription?.status ?? 'none'}
        onChange={status => setStatus(status as FakeSubscription['status'])}
      />
      <Select
        label="Next purchase"
        options={STORE_MODES}
        value={storeMode}
        onChange={mode => device.setState({ storeMode: mode as StoreMode })}
      />
    </>
  );
}
