import { useState } from 'react';
import { useStore } from 'zustand';
import { toggleValue } from '../../src/components/ui';
import { PERMISSION_NAMES } from '../../src/services/permissions';
import type { Device } from '../fakes/device';
import { Checkbox, Select } from './controls';
import { StoreControls } from './StoreControls';

const SCREEN_SIZES = ['390 × 844', '320 × 568', '430 × 932', '840 × 900', '1180 × 820'];
const LANGUAGE_TAGS = ['en-US', 'en-GB', 'es-ES', 'pt-BR', 'ja-JP'];

/** The page around the app's frame, which sets what the phone and its owner would. */
export function ControlPanel({ device }: { device: Device }) {
  const state = useStore(device);
  const { locale, deniedPermissions, textScale } = state;
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]!);
  const [width, height] = screenSize.split(' × ');
  const setLocale = (settings: Partial<typeof locale>) =>
    device.setState({ locale: { ...locale, ...settings } });

  return (
    <main className="preview">
      <aside>
        <h1>Dexday preview</h1>
        <Select label="Screen" options={SCREEN_SIZES} value={screenSize} onChange={setScreenSize} />
        <Select
          label="Text size"
          options={['1', '1.5', '2']}
          value={String(textScale)}
          onChange={value => device.setState({ textScale: Number(value) })}
        />
        <Select
          label="Time zone"
          options={Intl.supportedValuesOf('timeZone')}
          value={locale.timeZone}
          onChange={timeZone => setLocale({ timeZone })}
        />
        <Select
          label="Language"
          options={LANGUAGE_TAGS}
          value={locale.languageTags[0]!}
          onChange={tag => setLocale({ languageTags: [tag], region: tag.slice(-2) })}
        />
        <Checkbox
          label="24-hour clock"
          isChecked={locale.uses24HourClock}
          onChange={uses24HourClock => setLocale({ uses24HourClock })}
        />
        <Checkbox
          label="Offline"
          isChecked={!state.isOnline}
          onChange={isOffline => device.setState({ isOnline: !isOffline })}
        />
        <Checkbox
          label="Storage full"
          isChecked={state.isStorageFull}
          onChange={isStorageFull => device.setState({ isStorageFull })}
        />
        <StoreControls device={device} />
        <h2>Permissions</h2>
        {PERMISSION_NAMES.map(name => (
          <Checkbox
            key={name}
            label={`Allow ${name}`}
            isChecked={!deniedPermissions.includes(name)}
            onChange={() =>
              device.setState({ deniedPermissions: toggleValue(deniedPermissions, name) })
            }
          />
        ))}
        <details>
          <summary>Device state</summary>
          <pre>{JSON.stringify(state, null, 1)}</pre>
        </details>
      </aside>
      <iframe key={textScale} title="Dexday" src="/events" width={width} height={height} />
    </main>
  );
}
